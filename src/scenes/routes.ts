import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RouteParameters = {
  SituationList: undefined;
  Editor: {situationId: string};
  /** Without `callId`, the form adds a call. */
  CallForm: {situationId: string; callId?: string};
  Analysis: {situationId: string};
  Brief: {situationId: string};
  Compare: {situationId: string};
};

export type Navigation = NativeStackNavigationProp<RouteParameters>;

export type SceneProps<RouteName extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, RouteName>;
