import { usePromptWidth } from '../../components/abacus/AbacusLayout';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import {
  MAX_INLINE_OPERAND_COUNT,
  ProblemText,
} from '../../components/ProblemText';
import { TextButton } from '../../components/TextButton';
import { explainMistake } from '../../content/explanations/explainMistake';
import { describeMiss } from '../../content/sessionText';
import { formatNumber } from '../../domain/formatNumber';
import type { Diagnosis } from '../../domain/solver/diagnoseMistake';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import type { Session } from './useSession';

type AnswerFeedbackProps = { session: Session; diagnosis: Diagnosis };

/** The problem and the verdict on the beads that were submitted for it. */
export function AnswerFeedback({ session, diagnosis }: AnswerFeedbackProps) {
  const { problem, submittedValue, status } = session;
  const { isCompact, scale } = useLayout();
  const promptWidth = usePromptWidth();

  const problemCard = (
    <Card style={{ paddingVertical: isCompact ? SPACING.xs : SPACING.sm }}>
      <ProblemText
        testID="problem-text"
        problem={problem}
        maxWidth={promptWidth}
        maxSize={isCompact ? 24 : 42 * scale}
      />
    </Card>
  );
  const notice =
    status === 'rejected' ? (
      <Notice
        tone="error"
        title={describeMiss(problem)}
        message={explainMistake(diagnosis, submittedValue)}
      >
        <TextButton
          label="Show me"
          icon="play-circle"
          onPress={session.showSolution}
        />
      </Notice>
    ) : (
      <Notice
        tone="success"
        title={`Yes! It’s ${formatNumber(problem.answer)}`}
        message="Every rod matches the picture in your head."
      />
    );

  return (
    <>
      {problem.operands.length <= MAX_INLINE_OPERAND_COUNT && problemCard}
      {notice}
    </>
  );
}
