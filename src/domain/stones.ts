import {MAX_DOUBLES_STONES_PER_COLOR, MAX_STONES_PER_COLOR} from './limits';
import {resolvePosition} from './placement';
import {EPSILON_METERS, getDistance, MAX_STONE_Y, type Point} from './sheet';
import type {
  Discipline,
  SheetStone,
  SituationRecord,
  StoneColor,
} from './types';

export const NEW_STONE_POSITION: Point = {x: 0, y: MAX_STONE_Y};

export function getOpposingColor(color: StoneColor): StoneColor {
  return color === 'red' ? 'yellow' : 'red';
}

export function countStones(
  stones: readonly SheetStone[],
  color: StoneColor,
): number {
  return stones.filter(stone => stone.color === color).length;
}

export function getMaxStonesPerColor(discipline: Discipline): number {
  return discipline === 'mixedDoubles'
    ? MAX_DOUBLES_STONES_PER_COLOR
    : MAX_STONES_PER_COLOR;
}

export function countRemainingStones(
  record: SituationRecord,
  color: StoneColor,
): number {
  const maxCount = getMaxStonesPerColor(record.situation.discipline);
  return Math.max(0, maxCount - countStones(record.stones, color));
}

// Each edit below returns `record` itself when it changes nothing, so that the
// caller can leave updatedAt unchanged.

export function addStone(
  record: SituationRecord,
  stone: SheetStone,
): SituationRecord {
  if (countRemainingStones(record, stone.color) === 0) {
    return record;
  }
  const addedStone = {
    id: stone.id,
    situationId: record.situation.id,
    color: stone.color,
    ...resolvePosition(stone, record.stones),
    candidate: false,
  };
  return {...record, stones: [...record.stones, addedStone]};
}

export function moveStone(
  record: SituationRecord,
  stoneId: string,
  requestedPosition: Point,
): SituationRecord {
  const movedStone = record.stones.find(stone => stone.id === stoneId);
  const otherStones = record.stones.filter(stone => stone !== movedStone);
  const position = resolvePosition(requestedPosition, otherStones);
  if (!movedStone || getDistance(movedStone, position) < EPSILON_METERS) {
    return record;
  }
  const stones = record.stones.map(stone =>
    stone === movedStone ? {...stone, ...position} : stone,
  );
  return {...record, stones};
}

export function toggleCandidate(
  record: SituationRecord,
  stoneId: string,
): SituationRecord {
  if (!record.stones.some(stone => stone.id === stoneId)) {
    return record;
  }
  const stones = record.stones.map(stone =>
    stone.id === stoneId ? {...stone, candidate: !stone.candidate} : stone,
  );
  return {...record, stones};
}

export function deleteStone(
  record: SituationRecord,
  stoneId: string,
): SituationRecord {
  const stones = record.stones.filter(stone => stone.id !== stoneId);
  return stones.length === record.stones.length ? record : {...record, stones};
}

export function clearStones(record: SituationRecord): SituationRecord {
  return record.stones.length === 0 ? record : {...record, stones: []};
}
