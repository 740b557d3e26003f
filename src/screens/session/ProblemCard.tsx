import type { ReactNode } from 'react';
import { usePromptWidth } from '../../components/abacus/AbacusLayout';
import { ProblemText } from '../../components/ProblemText';
import { Text } from '../../components/Text';
import { describeQuotientPosition } from '../../content/sessionText';
import type { Problem } from '../../domain/problems/types';
import { useLayout } from '../../hooks/useLayout';
import { ColumnSum } from './ColumnSum';
import { PromptCard } from './PromptCard';

type ProblemCardProps = {
  problem: Problem;
  accessories: ReactNode;
  hint?: string;
};

/** The problem that is being answered: on one line, or stacked if it is a column sum. */
export function ProblemCard({ problem, accessories, hint }: ProblemCardProps) {
  const { isCompact, scale } = useLayout();
  const promptWidth = usePromptWidth();
  const caption = [hint, describeQuotientPosition(problem)]
    .filter(Boolean)
    .join(' ');

  if (problem.operands.length > 2) {
    return <ColumnSum problem={problem} accessories={accessories} />;
  }
  return (
    <PromptCard accessories={accessories}>
      <ProblemText
        testID="problem-text"
        problem={problem}
        maxWidth={promptWidth}
        maxSize={isCompact ? 44 : 58 * scale}
      />
      {caption !== '' && (
        <Text preset="caption" color="mutedText" isCentered>
          {caption}
        </Text>
      )}
    </PromptCard>
  );
}
