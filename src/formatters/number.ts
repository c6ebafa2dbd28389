import {getText} from 'i18n';

const METERS_PER_FOOT = 0.3048;

export function formatDecimal(
  value: number,
  fractionDigitCount: number,
): string {
  const magnitude = Math.abs(value).toFixed(fractionDigitCount);
  const sign = value < 0 && Number(magnitude) > 0 ? '−' : '';
  return sign + magnitude.replace('.', getText('units.decimalSeparator'));
}

/** Spells out 1 to 10, and uses digits otherwise. */
export function formatNumberInWords(value: number): string {
  return getText('units.oneToTen').split(' ')[value - 1] ?? String(value);
}

export function formatSeconds(seconds: number): string {
  return getText('units.seconds', {value: formatDecimal(seconds, 1)});
}

export function formatFeet(meters: number): string {
  return getText('units.feet', {
    value: formatDecimal(meters / METERS_PER_FOOT, 1),
  });
}

export function formatPercentage(fraction: number): string {
  return getText('units.percentage', {value: Math.round(100 * fraction)});
}

/** Rounds fractions that sum to 1 into whole percentages that sum to 100, by largest remainder. */
export function roundToPercentages(fractions: number[]): number[] {
  const percentages = fractions.map(fraction => Math.floor(100 * fraction));
  const shortfall =
    100 - percentages.reduce((sum, percentage) => sum + percentage, 0);
  const getRemainder = (index: number): number =>
    100 * fractions[index] - percentages[index];
  const raisedIndexes = [...fractions.keys()]
    .sort((first, second) => getRemainder(second) - getRemainder(first))
    .slice(0, shortfall);
  return percentages.map(
    (percentage, index) => percentage + (raisedIndexes.includes(index) ? 1 : 0),
  );
}
