import {getText} from 'i18n';

export function formatDecimal(
  value: number,
  fractionDigitCount: number,
): string {
  const magnitude = Math.abs(value).toFixed(fractionDigitCount);
  const sign = value < 0 && Number(magnitude) > 0 ? '−' : '';
  return sign + magnitude.replace('.', getText('units.decimalSeparator'));
}
