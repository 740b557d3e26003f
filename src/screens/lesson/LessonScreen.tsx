import type { StaticScreenProps } from '@react-navigation/native';
import { AbacusLayout } from '../../components/abacus/AbacusLayout';
import { IconButton } from '../../components/IconButton';
import { ProgressHeader } from '../../components/ProgressHeader';
import { getLesson } from '../../content/lessons/lessons';
import { needsBeadInput } from '../../domain/lessons/playerReducer';
import type { Lesson } from '../../domain/lessons/types';
import { getQuotientUnitColumn } from '../../domain/problems/acceptedValues';
import { BeamLabels } from './BeamLabels';
import { LessonCard } from './LessonCard';
import { LessonControls } from './LessonControls';
import { PartLabels } from './PartLabels';
import { SuccessCheck } from './SuccessCheck';
import { useLessonPlayer } from './useLessonPlayer';

function LessonView({ lesson }: { lesson: Lesson }) {
  const player = useLessonPlayer(lesson);
  const { step, stepIndex, phase, hint, isPassed } = player;
  const isActive = phase === 'active';

  return (
    <AbacusLayout
      header={
        <ProgressHeader
          itemName="Step"
          itemIndex={stepIndex}
          itemCount={player.steps.length}
        >
          <IconButton
            icon="restart"
            label="Restart step"
            isDisabled={!isActive || player.value === step.startValue}
            onPress={() => player.dispatch({ type: 'restart' })}
          />
        </ProgressHeader>
      }
      promptKey={stepIndex}
      abacus={{
        controller: player.controller,
        isInteractive: isActive && needsBeadInput(step),
        isValueHidden: isActive && step.kind === 'reading',
        targetValue: player.guide?.nextValue,
        highlightedColumns: (hint ?? step).highlightedColumns,
        quotientColumnIndex:
          step.problem && getQuotientUnitColumn(step.problem),
        renderOverlay: geometry => (
          <>
            <BeamLabels labels={step.beamLabels} geometry={geometry} />
            <PartLabels parts={step.labelledParts} geometry={geometry} />
            {isPassed && <SuccessCheck geometry={geometry} />}
          </>
        ),
      }}
      controls={<LessonControls player={player} />}
    >
      <LessonCard player={player} />
    </AbacusLayout>
  );
}

/**
 * The lesson player. It covers the tabs and leads only back to the list, so the
 * column count cannot change while it is open.
 */
export function LessonScreen({
  route,
}: StaticScreenProps<{ lessonId: string }>) {
  const { lessonId } = route.params;
  // Two rows pressed at once change the params of the open screen.
  return <LessonView key={lessonId} lesson={getLesson(lessonId)} />;
}
