import { countDigits } from '../../domain/abacus/digits';
import { useTheme } from '../../hooks/useTheme';
import { AbacusImage } from './AbacusImage';

const MIN_COLUMN_COUNT = 3;

export type BeadPatternProps = {
  value: number;
  maxWidth: number;
  maxHeight: number;
};

/** A picture of `value` in the current theme, on only the columns that it needs. */
export function BeadPattern({ value, ...bounds }: BeadPatternProps) {
  const { abacus } = useTheme();
  return (
    <AbacusImage
      value={value}
      columnCount={Math.max(MIN_COLUMN_COUNT, countDigits(value))}
      colors={abacus}
      {...bounds}
    />
  );
}
