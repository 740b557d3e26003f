const LOWEST_COLUMN_INDEX = -3;

const COLUMN_NAMES = [
  'thousandths',
  'hundredths',
  'tenths',
  'ones',
  'tens',
  'hundreds',
  'thousands',
  'ten thousands',
  'hundred thousands',
  'millions',
  'ten millions',
  'hundred millions',
];

/** Names the place value 10^`columnIndex`, for `columnIndex` from −3 to 8. */
export function getColumnName(columnIndex: number): string {
  const name = COLUMN_NAMES[columnIndex - LOWEST_COLUMN_INDEX];
  if (name === undefined) {
    throw new RangeError(`columnIndex must be -3 to 8, got ${columnIndex}`);
  }
  return name;
}
