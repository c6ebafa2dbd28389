import type {Situation} from 'domain/types';
import {getText} from 'i18n';
import {joinParts} from './text';

export function formatOpponent({opponent}: Situation): string | null {
  return opponent.trim() === ''
    ? null
    : getText('situation.versus', {opponent: opponent.trim()});
}

export function formatScore({ownScore, oppScore}: Situation): string {
  return `${ownScore}–${oppScore}`;
}

export function formatScoreWithColors({
  ownColor,
  ownScore,
  oppScore,
}: Situation): string {
  return getText(`situation.scoreWithColors.${ownColor}`, {ownScore, oppScore});
}

/** Example: "End 7 · 4–5". */
export function formatEndAndScore(situation: Situation): string {
  return joinParts([
    getText('situation.end', {number: situation.endNumber}),
    formatScore(situation),
  ]);
}

export function formatHammer({hammer}: Situation): string {
  return getText(`situation.hammer.${hammer}`);
}
