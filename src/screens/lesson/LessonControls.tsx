import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { canAdvance } from '../../domain/lessons/playerReducer';
import type { LessonPlayer } from './useLessonPlayer';

export function LessonControls({ player }: { player: LessonPlayer }) {
  const { step, stepIndex, phase, isPassed, dispatch } = player;
  const isDemonstrating = phase === 'demonstrating';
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
        icon={isDemonstrating ? 'stop' : 'play'}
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
