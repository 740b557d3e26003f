import { usePromptWidth } from '../../components/abacus/AbacusLayout';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProblemText } from '../../components/ProblemText';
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
    <Card
      key="problem"
      style={{ paddingVertical: isCompact ? SPACING.xs : SPACING.sm }}
    >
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
        key="notice"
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
        key="notice"
        tone="success"
        title={`Yes! It’s ${formatNumber(problem.answer)}`}
        message="Every rod matches the picture in your head."
      />
    );

  // A column sum takes several lines, which would push the verdict out of view.
  return problem.operands.length > 3
    ? [notice, problemCard]
    : [problemCard, notice];
}
