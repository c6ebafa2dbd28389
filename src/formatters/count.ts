import type {CountResult, Score} from 'domain/count';
import {getText} from 'i18n';

export function formatCount({scoringColor, count}: Score): string {
  return getText(`count.${scoringColor}`, {points: count});
}

export function formatShortCount(score: Score): string {
  const {scoringColor} = score;
  return scoringColor === 'measure' || scoringColor === 'none'
    ? getText(`count.short.${scoringColor}`)
    : formatCount(score);
}

export function formatLaterMeasure({
  measuredPoint,
}: CountResult): string | null {
  return measuredPoint === null
    ? null
    : getText('count.laterMeasure', {point: measuredPoint});
}
