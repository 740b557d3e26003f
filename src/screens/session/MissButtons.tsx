import { Button } from '../../components/Button';

type MissButtonsProps = { onSkip: () => void; onRetry: () => void };

export function MissButtons({ onSkip, onRetry }: MissButtonsProps) {
  return (
    <>
      <Button label="Skip" variant="secondary" onPress={onSkip} />
      <Button label="Retry" icon="refresh" isWide onPress={onRetry} />
    </>
  );
}
