import { formatNumber } from '../../domain/formatNumber';
import { fitFontSize, Numeral } from '../Numeral';
import type { AbacusController } from './abacusController';
import { useAbacusValue } from './useAbacus';

type AbacusValueProps = {
  controller: AbacusController;
  maxWidth: number;
  maxSize: number;
  decimalCount?: number;
};

export function AbacusValue({
  controller,
  maxWidth,
  maxSize,
  decimalCount,
}: AbacusValueProps) {
  const text = useAbacusValue(controller, value =>
    formatNumber(value, decimalCount),
  );
  return (
    <Numeral testID="abacus-value" size={fitFontSize(text, maxWidth, maxSize)}>
      {text}
    </Numeral>
  );
}
