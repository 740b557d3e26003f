import type { AbacusController } from '../../components/abacus/abacusController';
import { useClearAbacus } from '../../components/abacus/useAbacus';
import { Button } from '../../components/Button';

type ClearButtonProps = { controller: AbacusController; isWide?: boolean };

export function ClearButton({ controller, isWide = false }: ClearButtonProps) {
  return (
    <Button
      label="Clear"
      icon="broom"
      variant="secondary"
      isIconOnly={!isWide}
      isWide={isWide}
      onPress={useClearAbacus(controller)}
    />
  );
}
