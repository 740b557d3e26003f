import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { canAdvance } from '../../domain/lessons/playerReducer';
import { useLayout } from '../../hooks/useLayout';
import type { LessonPlayer } from './useLessonPlayer';

export function LessonControls({ player }: { player: LessonPlayer }) {
  const { step, stepIndex, phase, isPassed, dispatch } = player;
  const { isCompact, isLandscape } = useLayout();
  const isIconVisible = !(isCompact && isLandscape);
  const isDemonstrating = phase === 'demonstrating';
  const icon = isDemonstrating ? 'stop' : 'play';
  const isNextPrimary = step.kind === 'explanation' || isPassed;

  return (
    <ButtonRow stateKey={`${stepIndex}-${isDemonstrating}`}>
      <Button
        label="Back"
        variant="secondary"
        isDisabled={stepIndex === 0}
        onPress={() => dispatch({ type: 'back' })}
      />
      <Button
        label={isDemonstrating ? 'Stop' : 'Show me'}
        icon={isIconVisible ? icon : undefined}
        isWide
        isDisabled={isNextPrimary}
        onPress={() =>
          dispatch({ type: isDemonstrating ? 'restart' : 'demonstrate' })
        }
      />
      <Button
        label="Next"
        variant={isNextPrimary ? 'primary' : 'secondary'}
        isDisabled={!canAdvance(player)}
        onPress={() => dispatch({ type: 'next' })}
      />
    </ButtonRow>
  );
}
