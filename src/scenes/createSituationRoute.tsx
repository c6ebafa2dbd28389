import {useNavigation} from '@react-navigation/native';
import type {FunctionComponent} from 'react';
import {MessageScreen} from 'components/MessageScreen';
import {useAppSelector} from 'data/redux/hooks';
import {selectRecord} from 'data/redux/selectors';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import type {Navigation} from './routes';

/** Resolves a route's `situationId` to the `record` prop of `Scene`. */
export function createSituationRoute(
  Scene: FunctionComponent<{record: SituationRecord}>,
): FunctionComponent<{route: {params: {situationId: string}}}> {
  return function SituationRoute({route}) {
    const navigation = useNavigation<Navigation>();
    const {situationId, ...sceneProps} = route.params;
    const record = useAppSelector(state => selectRecord(state, situationId));
    return record ? (
      <Scene key={situationId} record={record} {...sceneProps} />
    ) : (
      <MessageScreen
        icon="file-remove-outline"
        title={getText('situation.missingTitle')}
        message={getText('situation.missingMessage')}
        actionLabel={getText('app.backToBook')}
        onAction={() => navigation.popToTop()}
      />
    );
  };
}
