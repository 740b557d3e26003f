export const COLUMN_COUNTS = [7, 9] as const;
export type ColumnCount = (typeof COLUMN_COUNTS)[number];

/** Returns the largest value that `columnCount` columns can hold. */
export function getCapacity(columnCount: number): number {
  return 10 ** columnCount - 1;
}

/** Returns the digit of `value` at `columnIndex`. Index 0 is the rightmost. */
export function getDigit(value: number, columnIndex: number): number {
  'worklet';
  return Math.floor(value / 10 ** columnIndex) % 10;
}

/** Returns `value` with the digit at `columnIndex` replaced by `digit`. */
export function replaceDigit(
  value: number,
  columnIndex: number,
  digit: number,
): number {
  return value + (digit - getDigit(value, columnIndex)) * 10 ** columnIndex;
}

/** Counts the decimal digits of an integer. The sign is ignored; 0 has one. */
export function countDigits(value: number): number {
  return String(Math.abs(value)).length;
}

/** Returns the column indexes in display order, from left to right. */
export function listColumnIndexes(columnCount: number): number[] {
  return Array.from(
    { length: columnCount },
    (_, offset) => columnCount - 1 - offset,
  );
}

/** Returns the indexes, left to right, at which the two values differ. */
export function findDifferingColumns(
  firstValue: number,
  secondValue: number,
): number[] {
  const columnCount = countDigits(Math.max(firstValue, secondValue));
  return listColumnIndexes(columnCount).filter(
    columnIndex =>
      getDigit(firstValue, columnIndex) !== getDigit(secondValue, columnIndex),
  );
}
