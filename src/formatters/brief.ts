import {calculateCount} from 'domain/count';
import type {Call, Situation, SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {formatCallWithThrower, formatMissToAvoid} from './call';
import {formatCount, formatLaterMeasure} from './count';
import {formatHammer, formatOpponent, formatScoreWithColors} from './situation';
import {joinParts} from './text';

function formatHeading(situation: Situation): string {
  const objective = situation.objective.trim();
  return joinParts(
    [
      situation.title.trim(),
      joinParts([
        formatOpponent(situation),
        getText('situation.end', {number: situation.endNumber}),
      ]),
      formatScoreWithColors(situation),
      formatHammer(situation),
      objective === '' ? null : getText('brief.text.objective', {objective}),
    ],
    '\n',
  );
}

function formatHouse({stones}: SituationRecord): string {
  const count = calculateCount(stones);
  return getText('brief.text.count', {
    result: joinParts([formatCount(count), formatLaterMeasure(count)]),
  });
}

function formatCall(call: Call): string {
  return joinParts(
    [
      `${formatCallWithThrower(call)} — ${call.purpose.trim()}`,
      formatMissToAvoid(call),
    ],
    '\n   ',
  );
}

function formatCalls({calls}: SituationRecord): string {
  if (calls.length === 0) {
    return getText('call.none');
  }
  return [
    getText('brief.text.nextRock', {call: formatCall(calls[0])}),
    '',
    getText('brief.text.callSheet'),
    ...calls.map(call => `${call.order + 1}. ${formatCall(call)}`),
  ].join('\n');
}

/** Complete without the image, because some target apps keep only the text. */
export function formatBriefText(record: SituationRecord): string {
  const iceNote = record.situation.iceNote.trim();
  return joinParts(
    [
      formatHeading(record.situation),
      formatHouse(record),
      formatCalls(record),
      iceNote === '' ? null : getText('brief.text.iceNote', {note: iceNote}),
    ],
    '\n\n',
  );
}
