import {
  getDistanceToButton,
  isInHouse,
  isInPlay,
  type Point,
} from 'domain/sheet';
import type {SheetStone, Stone} from 'domain/types';
import {getSide, getZone} from 'domain/zones';
import {getText} from 'i18n';
import {joinParts} from './text';

function getCentimetersToButton(position: Point): number {
  return Math.round(100 * getDistanceToButton(position));
}

export function formatButtonDistance(position: Point): string {
  return getText('stone.distance', {
    centimeters: getCentimetersToButton(position),
  });
}

/** Example: "Top four-foot". */
export function formatZone(position: Point): string {
  return getText(`zone.${getZone(position)}`);
}

export function formatZoneAndSide(position: Point): string {
  const side = getSide(position);
  return joinParts(
    [formatZone(position), side && getText(`side.${side}`)],
    ', ',
  );
}

/** Example: "Red: Top four-foot, left (52 cm)". */
export function formatStoneLine(stone: SheetStone): string {
  const line = getText('stone.line', {
    color: getText(`color.${stone.color}`),
    position: formatZoneAndSide(stone),
  });
  const distance = getText('units.centimeters', {
    value: getCentimetersToButton(stone),
  });
  return isInHouse(stone) ? `${line} (${distance})` : line;
}

function formatStoneSummary(stone: SheetStone): string {
  return [
    getText(`stone.${stone.color}`),
    formatButtonDistance(stone),
    formatZoneAndSide(stone),
  ].join(', ');
}

/** The spoken label of a stone; `rank` is 0 when it does not count. */
export function formatStoneLabel(
  stone: Stone,
  rank: number,
  isProtected: boolean,
): string {
  return joinParts(
    [
      formatStoneSummary(stone),
      rank > 0 ? getText('stone.rank', {rank}) : null,
      stone.candidate ? getText('stone.candidate') : null,
      isProtected ? getText('stone.protected') : null,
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
