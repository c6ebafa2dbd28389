import type {AccessibilityProps} from 'react-native';
import {getAccessibilityActionProps} from 'components/accessibility';
import {NUDGE_DIRECTIONS, nudgePosition} from 'components/NudgePad';
import type {Stone} from 'domain/types';
import {getText} from 'i18n';
import {FINE_STEP_METERS} from '../nudge-panel';
import type {StoneActions} from '../useStoneActions';

/** The screen reader's equivalents of tapping, dragging and long-pressing a stone. */
export function useStoneAccessibility(
  stone: Stone,
  actions: StoneActions,
): AccessibilityProps {
  return getAccessibilityActionProps([
    {
      name: 'activate',
      label: getText('house.select'),
      onPress: () => actions.selectStone(stone.id),
    },
    ...NUDGE_DIRECTIONS.map(direction => ({
      label: getText(`nudge.${direction}`),
      onPress: () =>
        actions.moveStone(
          stone.id,
          nudgePosition(stone, direction, FINE_STEP_METERS),
        ),
    })),
    ...actions.createMenuItems(stone),
  ]);
}
