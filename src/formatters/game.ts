import {
  countRemainingEnds,
  hasUntiedExtraEnd,
  isExtraEnd,
  type ScheduledStone,
} from 'domain/game';
import type {Situation} from 'domain/types';
import {getText} from 'i18n';
import {formatNumberInWords} from './number';
import {capitalizeText, joinParts} from './text';

/** Example: "Stone 13 · Yellow fourth". */
export function formatScheduledStone({
  stoneNumber,
  thrower,
  player,
}: ScheduledStone): string {
  const color = thrower && getText(`color.${thrower}`);
  return joinParts([
    getText('game.stoneNumber', {number: stoneNumber}),
    color !== null && player
      ? getText(`game.player.${player}`, {color})
      : color,
  ]);
}

function formatLead({ownScore, oppScore}: Situation): string {
  const count = Math.abs(ownScore - oppScore);
  if (count === 0) {
    return getText('game.tied');
  }
  return getText(ownScore > oppScore ? 'game.ahead' : 'game.behind', {
    count,
    number: formatNumberInWords(count),
  });
}

function formatHammerPossession({hammer, ownColor}: Situation): string | null {
  if (hammer === 'unknown') {
    return null;
  }
  return getText(
    hammer === ownColor ? 'game.withHammer' : 'game.withoutHammer',
  );
}

function formatRemainingEnds(situation: Situation): string | null {
  if (isExtraEnd(situation)) {
    // Without a tie, scheduledEndCount is wrong and the ends to play are unknown.
    return hasUntiedExtraEnd(situation) ? null : getText('game.extraEnd');
  }
  const count = countRemainingEnds(situation);
  return getText('game.remainingEnds', {
    count,
    number: formatNumberInWords(count),
  });
}

/** Example: "One down with hammer, two ends to play". */
export function formatGameState(situation: Situation): string {
  const standing = joinParts(
    [formatLead(situation), formatHammerPossession(situation)],
    ' ',
  );
  return capitalizeText(
    joinParts([standing, formatRemainingEnds(situation)], ', '),
  );
}

/** Null for the four-player game, which needs no mention. */
export function formatDiscipline({discipline}: Situation): string | null {
  return discipline === 'fourPlayer'
    ? null
    : getText(`game.discipline.${discipline}`);
}
