import {normalizeText} from './search';
import {getDistance} from './sheet';
import type {SheetStone, Situation, SituationRecord} from './types';

const SAME_POSITION_TOLERANCE_METERS = 0.0005;

/** In the order that the Compare picker lists them. */
const RELATIONS = ['source', 'duplicate', 'sibling', 'sameTitle'] as const;
type Relation = (typeof RELATIONS)[number];

/** Returns what `other` is to `situation`, or null when they are unrelated. */
export function getRelation(
  situation: Situation,
  other: Situation,
): Relation | null {
  if (other.id === situation.duplicatedFromId) {
    return 'source';
  }
  if (other.duplicatedFromId === situation.id) {
    return 'duplicate';
  }
  if (
    other.duplicatedFromId !== null &&
    other.duplicatedFromId === situation.duplicatedFromId
  ) {
    return 'sibling';
  }
  return normalizeText(other.title) === normalizeText(situation.title)
    ? 'sameTitle'
    : null;
}

interface RelationPartition {
  relatedRecords: SituationRecord[];
  unrelatedRecords: SituationRecord[];
  hasDuplicationLink: boolean;
}

export function partitionByRelation(
  situation: Situation,
  records: SituationRecord[],
): RelationPartition {
  const otherRecords = records.filter(
    record => record.situation.id !== situation.id,
  );
  const relations = otherRecords.map(record =>
    getRelation(situation, record.situation),
  );
  const filterByRelation = (relation: Relation | null): SituationRecord[] =>
    otherRecords.filter((_, index) => relations[index] === relation);
  return {
    relatedRecords: RELATIONS.flatMap(filterByRelation),
    unrelatedRecords: filterByRelation(null),
    hasDuplicationLink:
      relations.includes('source') || relations.includes('duplicate'),
  };
}

/** Duplication assigns new ids, so stones are matched by color and position. */
export function findDifferingStoneIds(
  stones: readonly SheetStone[],
  otherStones: readonly SheetStone[],
): string[] {
  const hasMatch = (stone: SheetStone): boolean =>
    otherStones.some(
      other =>
        other.color === stone.color &&
        getDistance(stone, other) < SAME_POSITION_TOLERANCE_METERS,
    );
  return stones.filter(stone => !hasMatch(stone)).map(stone => stone.id);
}
