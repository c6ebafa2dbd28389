import {isEndComplete} from 'domain/game';
import {isInPlay} from 'domain/sheet';
import type {SheetStone, SituationRecord} from 'domain/types';
import {previewShot, type ShotPreview} from './preview';
import {createShotSetup, getShotRequest} from './shot';

export interface Sequence {
  shots: ShotPreview[];
  /** The stones before each shot, and then after the last. */
  positions: SheetStone[][];
}

/** Plays the first `callCount` calls, stopping at one without a target or past the end's last stone. */
export function previewSequence(
  {situation, stones, calls}: SituationRecord,
  callCount: number = calls.length,
): Sequence {
  const shots: ShotPreview[] = [];
  const positions: SheetStone[][] = [stones.filter(isInPlay)];
  for (const call of calls.slice(0, callCount)) {
    const request = getShotRequest(call);
    if (!request || isEndComplete(situation, call.order)) {
      break;
    }
    const shot = previewShot(
      createShotSetup(
        situation,
        positions[call.order],
        call.order,
        call.thrower,
      ),
      request,
    );
    shots.push(shot);
    positions.push(shot.outcome.stones);
  }
  return {shots, positions};
}

export function previewFirstCall(
  record: SituationRecord,
): ShotPreview | undefined {
  return previewSequence(record, 1).shots.at(0);
}
