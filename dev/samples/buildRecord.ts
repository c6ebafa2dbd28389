import {createDefaultCall, insertCall} from 'domain/calls';
import {createSituation} from 'domain/situation';
import type {
  CallDetails,
  Situation,
  SituationRecord,
  StoneColor,
} from 'domain/types';

export type StoneTuple = [color: StoneColor, x: number, y: number];

export interface RecordOptions extends Partial<Situation> {
  stones?: StoneTuple[];
  calls?: Partial<CallDetails>[];
}

let idCount = 0;

/** Sequential, so that the same options give the same files on every run. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** Builds a record from defaults and `options`. Stones are not snapped. */
export function buildRecord({
  stones = [],
  calls = [],
  ...fields
}: RecordOptions = {}): SituationRecord {
  const emptyRecord = createSituation(
    {title: 'Untitled', opponent: '', ownColor: 'red'},
    {createId: createSequentialId, timestamp: '2026-01-01T00:00:00.000Z'},
  );
  const situation = {...emptyRecord.situation, ...fields};
  let record: SituationRecord = {
    situation,
    stones: stones.map(([color, x, y]) => ({
      id: createSequentialId(),
      situationId: situation.id,
      color,
      x,
      y,
      candidate: false,
    })),
    calls: [],
  };
  for (const [index, call] of calls.entries()) {
    const details = {
      ...createDefaultCall(record),
      purpose: `Purpose ${index + 1}`,
      ...call,
    };
    record = insertCall(record, createSequentialId(), details, index);
  }
  return record;
}
