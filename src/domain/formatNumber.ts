const MINUS_SIGN = '−';

/**
 * Formats the integer `value` with thousands separators. The last
 * `decimalCount` digits become the fraction: (1625, 2) gives "16.25".
 */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = String(Math.abs(value)).padStart(decimalCount + 1, '0');
  const pointIndex = digits.length - decimalCount;
  const integerPart = digits
    .slice(0, pointIndex)
    .replace(/\B(?=(\d{3})+$)/g, ',');
  const fractionPart = decimalCount > 0 ? `.${digits.slice(pointIndex)}` : '';
  return `${value < 0 ? MINUS_SIGN : ''}${integerPart}${fractionPart}`;
}
