import type { StaticScreenProps } from '@react-navigation/native';
import {
  AbacusLayout,
  usePromptWidth,
} from '../../components/abacus/AbacusLayout';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { MoveChips } from '../../components/MoveChips';
import { ProblemText } from '../../components/ProblemText';
import { ProgressHeader } from '../../components/ProgressHeader';
import { StepCard, useStepProblemSize } from '../../components/StepCard';
import {
  explainResult,
  explainStep,
} from '../../content/explanations/explainStep';
import { getQuotientUnitColumn } from '../../domain/problems/acceptedValues';
import type { Problem } from '../../domain/problems/types';
import { useGoBack } from '../../hooks/useGoBack';
import { getStepProblem } from './getStepProblem';
import { useStepViewer } from './useStepViewer';

/** The step viewer, for Relax, the review and "Work it out". */
export function SolutionScreen({
  route,
}: StaticScreenProps<{ problem: Problem }>) {
  const { problem } = route.params;
  const goBack = useGoBack();
  const viewer = useStepViewer(problem);
  const { step, pageIndex, isPlaying } = viewer;
  const promptWidth = usePromptWidth();
  const problemSize = useStepProblemSize();
  const { heading, text } = step
    ? explainStep(step, problem)
    : { heading: 'The answer', text: explainResult(problem) };
  const { caption, ...stepProblem } = getStepProblem(
    problem,
    step?.operandDigits ?? [],
  );

  return (
    <AbacusLayout
      header={
        <ProgressHeader
          itemName="Step"
          itemIndex={pageIndex}
          itemCount={viewer.pageCount}
        />
      }
      promptKey={pageIndex}
      abacus={{
        controller: viewer.controller,
        isInteractive: false,
        targetValue: viewer.targetValue,
        highlightedColumns: step?.columnIndexes,
        quotientColumnIndex: getQuotientUnitColumn(problem),
      }}
      controls={
        <ButtonRow stateKey={step ? 'step' : 'result'} isDebouncedOnMount>
          <Button
            label="Previous"
            icon="skip-previous"
            variant="secondary"
            isIconOnly
            isDisabled={pageIndex === 0}
            onPress={viewer.openPreviousPage}
          />
          <Button
            label={isPlaying ? 'Pause' : 'Play'}
            icon={isPlaying ? 'pause' : 'play'}
            variant="secondary"
            isWide
            onPress={isPlaying ? viewer.pausePlaying : viewer.startPlaying}
          />
          <Button
            label={step ? 'Next' : 'Done'}
            isWide
            onPress={step ? viewer.openNextPage : goBack}
          />
        </ButtonRow>
      }
    >
      <StepCard
        heading={step && caption ? `${caption} · ${heading}` : heading}
        figure={
          <ProblemText
            {...stepProblem}
            maxWidth={promptWidth}
            maxSize={problemSize}
          />
        }
        text={text}
      >
        {step && (
          <MoveChips
            moves={step.moves}
            moveIndex={viewer.moveIndex}
            unitColumnIndex={step.columnIndex}
          />
        )}
      </StepCard>
    </AbacusLayout>
  );
}
