import type { AbacusController } from '../../components/abacus/abacusController';
import { AbacusValue } from '../../components/abacus/AbacusValue';
import { Text } from '../../components/Text';
import { useSetting } from '../../hooks/useSetting';
import { useDecimalCount } from './DecimalCountControl';

type FreeformValueProps = {
  controller: AbacusController;
  maxWidth: number;
  maxSize: number;
};

export function FreeformValue(props: FreeformValueProps) {
  const decimalCount = useDecimalCount();
  return useSetting('isValueVisible') ? (
    <AbacusValue decimalCount={decimalCount} {...props} />
  ) : (
    <Text color="mutedText" isCentered numberOfLines={2}>
      The value is hidden. Read the beads!
    </Text>
  );
}
