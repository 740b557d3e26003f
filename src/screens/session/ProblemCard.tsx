import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePromptWidth } from '../../components/abacus/AbacusLayout';
import { ProblemText } from '../../components/ProblemText';
import { Text } from '../../components/Text';
import { describeQuotientPosition } from '../../content/sessionText';
import type { Problem } from '../../domain/problems/types';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useLayout } from '../../hooks/useLayout';
import { ColumnSum } from './ColumnSum';
import { PausedMessage } from './PausedMessage';
import { PromptCard } from './PromptCard';

type ProblemCardProps = {
  problem: Problem;
  accessories: ReactNode;
  hint?: string;
};

function InlineProblem({ problem, accessories, hint }: ProblemCardProps) {
  const { isCompact, scale } = useLayout();
  const promptWidth = usePromptWidth();
  const caption = [hint, describeQuotientPosition(problem)]
    .filter(Boolean)
    .join(' ');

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

/**
 * The problem that is being answered: on one line, or stacked if it is a column
 * sum. While the app is inactive it is hidden but mounted, so a sum keeps its row.
 */
export function ProblemCard(props: ProblemCardProps) {
  const isAppActive = useIsAppActive();
  const ProblemView =
    props.problem.operands.length > 2 ? ColumnSum : InlineProblem;
  return (
    <>
      {!isAppActive && (
        <PromptCard accessories={null}>
          <PausedMessage message="Your beads will wait for you." />
        </PromptCard>
      )}
      <View style={isAppActive ? styles.visible : styles.hidden}>
        <ProblemView {...props} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flexGrow: 1 },
  hidden: { display: 'none' },
});
