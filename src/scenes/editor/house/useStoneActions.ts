import {useMemo} from 'react';
import type {MenuItem} from 'components/ActionMenu';
import {useAppDispatch} from 'data/redux/hooks';
import {situationActions} from 'data/redux/situations';
import type {Point} from 'domain/sheet';
import type {SheetStone, Stone, StoneColor} from 'domain/types';
import {getText} from 'i18n';

export interface StoneActions {
  addStone: (color: StoneColor, position: Point) => void;
  moveStone: (stoneId: string, position: Point, isRepeat?: boolean) => void;
  selectStone: (stone: SheetStone | null) => void;
  openMenu: (stoneId: string) => void;
  /** Shared by the long-press menu, the nudge panel and the screen reader. */
  createMenuItems: (stone: Stone) => MenuItem[];
}

/** The result has a constant identity, so that memoized stones do not re-render. */
export function useStoneActions(
  situationId: string,
  selectStone: StoneActions['selectStone'],
  openMenu: StoneActions['openMenu'],
): StoneActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      selectStone,
      openMenu,
      addStone: (color, position) =>
        dispatch(situationActions.addStone(situationId, {color, position})),
      moveStone: (stoneId, position, isRepeat) =>
        dispatch(
          situationActions.moveStone(situationId, {
            stoneId,
            position,
            isRepeat,
          }),
        ),
      createMenuItems: stone => [
        {
          icon: stone.candidate ? 'star' : 'star-outline',
          label: getText(
            stone.candidate ? 'house.unmarkCandidate' : 'house.markCandidate',
          ),
          onPress: () =>
            dispatch(situationActions.toggleCandidate(situationId, stone.id)),
        },
        {
          icon: 'trash-can-outline',
          label: getText('common.delete'),
          isDestructive: true,
          onPress: () =>
            dispatch(situationActions.deleteStone(situationId, stone.id)),
        },
      ],
    }),
    [dispatch, openMenu, selectStone, situationId],
  );
}
