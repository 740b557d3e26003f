import { StyleSheet, View } from 'react-native';
import { usePromptWidth } from '../../components/abacus/AbacusLayout';
import { Chip } from '../../components/Chip';
import { MoveChips } from '../../components/MoveChips';
import { Numeral } from '../../components/Numeral';
import { ProblemText } from '../../components/ProblemText';
import { StepCard, useStepProblemSize } from '../../components/StepCard';
import { describeSuccess } from '../../content/lessons/stepFeedback';
import { formatNumber } from '../../domain/formatNumber';
import { needsBeadInput } from '../../domain/lessons/playerReducer';
import type { LessonStep } from '../../domain/lessons/types';
import { ComplementFigure } from './ComplementFigure';
import { getAnnouncement } from './getAnnouncement';
import { ReadingChoices } from './ReadingChoices';
import type { LessonPlayer } from './useLessonPlayer';

/** The problem of `step`, or the number to set. */
function StepFigure({ step }: { step: LessonStep }) {
  const promptWidth = usePromptWidth();
  const size = useStepProblemSize();
  if (step.problem) {
    return (
      <ProblemText
        testID="problem-text"
        problem={step.problem}
        markedDigits={step.markedDigits}
        maxWidth={promptWidth}
        maxSize={size}
      />
    );
  }
  return needsBeadInput(step) ? (
    <Numeral testID="target-number" size={size}>
      {formatNumber(step.targetValue)}
    </Numeral>
  ) : null;
}

function StepFooter({ player }: { player: LessonPlayer }) {
  const { step, guide } = player;
  if (player.isPassed) {
    return (
      <View style={styles.row}>
        <Chip tone="success" icon="check-circle" text={describeSuccess(step)} />
      </View>
    );
  }
  if (guide) {
    return (
      <MoveChips
        moves={guide.moves}
        moveIndex={guide.moveIndex}
        unitColumnIndex={step.unitColumnIndex}
      />
    );
  }
  if (step.choices) {
    return (
      <ReadingChoices
        choices={step.choices}
        wrongValue={player.wrongValue}
        onChoose={player.chooseValue}
      />
    );
  }
  return step.pairs ? <ComplementFigure {...step.pairs} /> : null;
}

export function LessonCard({ player }: { player: LessonPlayer }) {
  const { heading, text } = player.hint ?? player.step;
  return (
    <StepCard
      heading={heading}
      figure={<StepFigure step={player.step} />}
      text={text}
      isTextLarge={player.step.kind !== 'guided' && !player.hint}
      announcement={getAnnouncement(player)}
    >
      <StepFooter player={player} />
    </StepCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
