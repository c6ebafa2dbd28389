import {getDistanceToButton, isInPlay, type Point} from 'domain/sheet';
import type {SheetStone, Stone} from 'domain/types';
import {getText} from 'i18n';
import {joinParts} from './text';

export function formatButtonDistance(position: Point): string {
  return getText('stone.distance', {
    centimeters: Math.round(100 * getDistanceToButton(position)),
  });
}

function formatStoneSummary(stone: SheetStone): string {
  return joinParts(
    [
      getText(`stone.${stone.color}`),
      formatButtonDistance(stone),
      isInPlay(stone) ? null : getText('stone.outOfPlay'),
    ],
    ', ',
  );
}

/** The spoken label of a stone; `rank` is 0 when it does not count. */
export function formatStoneLabel(stone: Stone, rank: number): string {
  return joinParts(
    [
      formatStoneSummary(stone),
      rank > 0 ? getText('stone.rank', {rank}) : null,
      stone.candidate ? getText('stone.candidate') : null,
    ],
    ', ',
  );
}

export function formatDiagramLabel(stones: readonly SheetStone[]): string {
  return [
    getText('stone.diagram'),
    ...stones.filter(isInPlay).map(formatStoneSummary),
  ].join('. ');
}
