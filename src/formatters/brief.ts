import {calculateCount, compareByDistance} from 'domain/count';
import {getScheduledStone} from 'domain/game';
import {isInPlay} from 'domain/sheet';
import type {Call, Situation, SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import type {AimedDelivery} from 'simulation';
import {formatCallWithThrower, formatMissToAvoid} from './call';
import {formatCount, formatLaterMeasure} from './count';
import {formatDiscipline, formatGameState, formatScheduledStone} from './game';
import {formatDelivery} from './shot';
import {formatHammer, formatOpponent, formatScoreWithColors} from './situation';
import {formatStoneLine} from './stone';
import {joinParts} from './text';

function formatHeading(situation: Situation): string {
  const objective = situation.objective.trim();
  return joinParts(
    [
      situation.title.trim(),
      joinParts([
        formatOpponent(situation),
        formatDiscipline(situation),
        getText('situation.end', {number: situation.endNumber}),
      ]),
      formatScoreWithColors(situation),
      formatHammer(situation),
      formatGameState(situation),
      objective === '' ? null : getText('brief.text.objective', {objective}),
    ],
    '\n',
  );
}

function formatHouse({stones}: SituationRecord): string {
  const count = calculateCount(stones);
  const result = joinParts([formatCount(count), formatLaterMeasure(count)]);
  const stoneLines = stones
    .filter(isInPlay)
    .sort(compareByDistance)
    .map(stone => `• ${formatStoneLine(stone)}`);
  return joinParts(
    [
      getText('brief.text.count', {result}),
      stoneLines.length > 0 ? getText('brief.text.stones') : null,
      ...stoneLines,
    ],
    '\n',
  );
}

function formatCall(call: Call, delivery?: AimedDelivery): string {
  return joinParts(
    [
      `${formatCallWithThrower(call)} — ${call.purpose.trim()}`,
      delivery ? formatDelivery(delivery) : null,
      formatMissToAvoid(call),
    ],
    '\n   ',
  );
}

function formatCalls(
  calls: Call[],
  firstDelivery: AimedDelivery | undefined,
): string {
  if (calls.length === 0) {
    return getText('call.none');
  }
  return [
    getText('brief.text.nextRock', {call: formatCall(calls[0], firstDelivery)}),
    '',
    getText('brief.text.callSheet'),
    ...calls.map(call => `${call.order + 1}. ${formatCall(call)}`),
  ].join('\n');
}

/** Complete without the image, because some target apps keep only the text. */
export function formatBriefText(
  record: SituationRecord,
  firstDelivery?: AimedDelivery,
): string {
  const scheduledStone = getScheduledStone(record.situation, 0);
  const iceNote = record.situation.iceNote.trim();
  return joinParts(
    [
      formatHeading(record.situation),
      formatHouse(record),
      joinParts(
        [
          scheduledStone && formatScheduledStone(scheduledStone),
          formatCalls(record.calls, firstDelivery),
        ],
        '\n',
      ),
      iceNote === '' ? null : getText('brief.text.iceNote', {note: iceNote}),
    ],
    '\n\n',
  );
}
