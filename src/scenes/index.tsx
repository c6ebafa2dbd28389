import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {colors} from 'theme';
import {AnalysisScene} from './analysis';
import {BriefScene} from './brief';
import {CallFormScene} from './call-form';
import {CompareScene} from './compare';
import {createSituationRoute} from './createSituationRoute';
import {EditorScene} from './editor';
import {PlaybookScene} from './playbook';
import {PlaybookEntryScene} from './playbook/entry';
import type {RouteParameters, SceneProps} from './routes';
import {SettingsScene} from './settings';
import {SituationListScene} from './situation-list';

const Stack = createNativeStackNavigator<RouteParameters>();

const EditorRoute = createSituationRoute(EditorScene);
const CallFormRoute = createSituationRoute(CallFormScene);
const AnalysisRoute = createSituationRoute(AnalysisScene);
const BriefRoute = createSituationRoute(BriefScene);
const CompareRoute = createSituationRoute(CompareScene);

function UnsavedAnalysisRoute({
  route,
}: SceneProps<'UnsavedAnalysis'>): ReactElement {
  return <AnalysisScene record={route.params.record} />;
}

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        <Stack.Screen name="SituationList" component={SituationListScene} />
        <Stack.Screen name="Analysis" component={AnalysisRoute} />
        <Stack.Screen name="UnsavedAnalysis" component={UnsavedAnalysisRoute} />
        <Stack.Screen name="Playbook" component={PlaybookScene} />
        <Stack.Screen name="PlaybookEntry" component={PlaybookEntryScene} />
        <Stack.Screen name="Settings" component={SettingsScene} />
        <Stack.Screen name="Brief" component={BriefRoute} />
        <Stack.Screen name="Compare" component={CompareRoute} />
        {/* iOS 26 swipes back from anywhere on the screen, which would cancel a drag. */}
        <Stack.Group screenOptions={{gestureEnabled: false}}>
          <Stack.Screen name="Editor" component={EditorRoute} />
          <Stack.Screen name="CallForm" component={CallFormRoute} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
