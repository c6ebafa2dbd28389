// Each check finds a setup that cannot occur in a game. Scenes show it as a
// hint and never block the edit.
import {getScheduledStone, isEndComplete} from './game';
import {countStones, getOpposingColor} from './stones';
import {STONE_COLORS, type Call, type SituationRecord} from './types';

export function hasMoreStonesThanThrown({
  situation,
  stones,
}: SituationRecord): boolean {
  if (situation.nextStoneNumber === null) {
    return false;
  }
  const thrownCount = situation.nextStoneNumber - 1;
  const positionedCountPerColor =
    situation.discipline === 'mixedDoubles' ? 1 : 0;
  const exceedsColorLimit = STONE_COLORS.some(color => {
    const colorThrownCount =
      color === situation.hammer
        ? Math.floor(thrownCount / 2)
        : Math.ceil(thrownCount / 2);
    return (
      countStones(stones, color) > colorThrownCount + positionedCountPerColor
    );
  });
  return (
    exceedsColorLimit ||
    stones.length > thrownCount + 2 * positionedCountPerColor
  );
}

export function hasMoreCallsThanStones({
  situation,
  calls,
}: SituationRecord): boolean {
  return isEndComplete(situation, calls.length - 1);
}

export function findCallOutOfTurn({
  situation,
  calls,
}: SituationRecord): Call | undefined {
  return calls.find(
    call =>
      getScheduledStone(situation, call.order)?.thrower ===
      getOpposingColor(call.thrower),
  );
}
