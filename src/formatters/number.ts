import {getText} from 'i18n';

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
