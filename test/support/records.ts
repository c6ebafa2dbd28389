import type {SheetStone, SituationRecord} from 'domain/types';
import type {StoneTuple} from '../../dev/samples/buildRecord';

export {
  buildRecord,
  createSequentialId,
  type RecordOptions,
  type StoneTuple,
} from '../../dev/samples/buildRecord';

/** The ids are "s0", "s1" and so on. */
export function createStones(...tuples: StoneTuple[]): SheetStone[] {
  return tuples.map(([color, x, y], index) => ({id: `s${index}`, color, x, y}));
}

export function getRevisionPath(
  {situation}: SituationRecord,
  revision: number,
) {
  return `book/${situation.id}.${revision}.json`;
}

export function createBookFiles(records: SituationRecord[]) {
  return Object.fromEntries(
    records.map(record => [getRevisionPath(record, 1), JSON.stringify(record)]),
  );
}
