import {getScheduledStone} from './game';
import {MAX_CALL_COUNT} from './limits';
import type {Point} from './sheet';
import {getOpposingColor} from './stones';
import type {
  Call,
  CallDetails,
  SituationRecord,
  StoneColor,
  Weight,
} from './types';

export function getTarget({
  targetX,
  targetY,
}: Pick<CallDetails, 'targetX' | 'targetY'>): Point | null {
  return targetX === null || targetY === null ? null : {x: targetX, y: targetY};
}

/** As seen from above. */
export type Rotation = 'clockwise' | 'counterclockwise';

export function getRotation({
  turn,
  isLeftHanded,
}: Pick<CallDetails, 'turn' | 'isLeftHanded'>): Rotation {
  const clockwiseTurn = isLeftHanded ? 'out' : 'in';
  return turn === clockwiseTurn ? 'clockwise' : 'counterclockwise';
}

export function isHittingWeight(
  weight: Weight,
): weight is Exclude<Weight, 'guard' | 'draw'> {
  return weight !== 'guard' && weight !== 'draw';
}

export function canAddCall(record: SituationRecord): boolean {
  return record.calls.length < MAX_CALL_COUNT;
}

/** By the stone order when it is known, then by the call at `callIndex`, then by alternation. */
export function getDefaultThrower(
  {situation, calls}: SituationRecord,
  callIndex: number,
): StoneColor {
  const alternatingThrower =
    callIndex > 0
      ? getOpposingColor(calls[callIndex - 1].thrower)
      : situation.ownColor;
  return (
    getScheduledStone(situation, callIndex)?.thrower ??
    calls.at(callIndex)?.thrower ??
    alternatingThrower
  );
}

/** The initial form values of a call appended to `record`. */
export function createDefaultCall(record: SituationRecord): CallDetails {
  return {
    thrower: getDefaultThrower(record, record.calls.length),
    turn: 'in',
    isLeftHanded: false,
    weight: 'draw',
    purpose: '',
    missToAvoid: '',
    targetX: null,
    targetY: null,
  };
}

function replaceCalls(record: SituationRecord, calls: Call[]): SituationRecord {
  return {
    ...record,
    calls: calls.map((call, order) =>
      call.order === order ? call : {...call, order},
    ),
  };
}

export function insertCall(
  record: SituationRecord,
  id: string,
  details: CallDetails,
  index: number,
): SituationRecord {
  if (!canAddCall(record)) {
    return record;
  }
  const calls = [...record.calls];
  calls.splice(index, 0, {
    ...details,
    id,
    situationId: record.situation.id,
    order: index,
  });
  return replaceCalls(record, calls);
}

export function updateCall(
  record: SituationRecord,
  callId: string,
  changes: Partial<CallDetails>,
): SituationRecord {
  return replaceCalls(
    record,
    record.calls.map(call =>
      call.id === callId ? {...call, ...changes} : call,
    ),
  );
}

export function deleteCall(
  record: SituationRecord,
  callId: string,
): SituationRecord {
  const calls = record.calls.filter(call => call.id !== callId);
  return calls.length === record.calls.length
    ? record
    : replaceCalls(record, calls);
}

export function moveCall(
  record: SituationRecord,
  fromIndex: number,
  toIndex: number,
): SituationRecord {
  if (
    fromIndex === toIndex ||
    !record.calls[fromIndex] ||
    !record.calls[toIndex]
  ) {
    return record;
  }
  const calls = [...record.calls];
  const [movedCall] = calls.splice(fromIndex, 1);
  calls.splice(toIndex, 0, movedCall);
  return replaceCalls(record, calls);
}
