import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {MenuItem} from 'components/ActionMenu';
import {useAppDispatch} from 'data/redux/hooks';
import {situationActions} from 'data/redux/situations';
import {canAddCall} from 'domain/calls';
import {MAX_CALL_COUNT} from 'domain/limits';
import {findCallOutOfTurn, hasMoreCallsThanStones} from 'domain/setupChecks';
import type {Call, SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {useServices} from 'services/context';
import type {Navigation} from '../../routes';

export interface CallsViewModel {
  canAddCall: boolean;
  hint: string | null;
  menuCall: Call | null;
  addCall: () => void;
  openAnalysis: () => void;
  editCall: (call: Call) => void;
  moveCall: (fromIndex: number, toIndex: number) => void;
  createMenuItems: (call: Call) => MenuItem[];
  openMenu: (call: Call) => void;
  closeMenu: () => void;
}

function getHint(record: SituationRecord): string | null {
  if (!canAddCall(record)) {
    return getText('call.limitReached', {max: MAX_CALL_COUNT});
  }
  const callOutOfTurn = findCallOutOfTurn(record);
  if (callOutOfTurn) {
    return getText('calls.outOfTurn', {number: callOutOfTurn.order + 1});
  }
  return hasMoreCallsThanStones(record) ? getText('calls.tooManyCalls') : null;
}

export function useCallsViewModel(record: SituationRecord): CallsViewModel {
  const situationId = record.situation.id;
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const {haptics} = useServices();
  const [menuCall, setMenuCall] = useState<Call | null>(null);

  function editCall(call: Call): void {
    navigation.navigate('CallForm', {situationId, callId: call.id});
  }

  function moveCall(fromIndex: number, toIndex: number): void {
    dispatch(situationActions.moveCall(situationId, {fromIndex, toIndex}));
    haptics.playImpact();
  }

  function createMenuItems(call: Call): MenuItem[] {
    return [
      {
        icon: 'pencil-outline',
        label: getText('call.edit'),
        onPress: () => editCall(call),
      },
      {
        icon: 'arrow-up',
        label: getText('calls.moveEarlier'),
        isDisabled: call.order === 0,
        onPress: () => moveCall(call.order, call.order - 1),
      },
      {
        icon: 'arrow-down',
        label: getText('calls.moveLater'),
        isDisabled: call.order === record.calls.length - 1,
        onPress: () => moveCall(call.order, call.order + 1),
      },
      {
        icon: 'trash-can-outline',
        label: getText('common.delete'),
        isDestructive: true,
        onPress: () =>
          dispatch(situationActions.deleteCall(situationId, call.id)),
      },
    ];
  }

  return {
    canAddCall: canAddCall(record),
    hint: getHint(record),
    menuCall,
    addCall: () => navigation.navigate('CallForm', {situationId}),
    openAnalysis: () => navigation.navigate('Analysis', {situationId}),
    editCall,
    moveCall,
    createMenuItems,
    openMenu: setMenuCall,
    closeMenu: () => setMenuCall(null),
  };
}
