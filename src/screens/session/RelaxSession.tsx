import { View } from 'react-native';
import type { AbacusController } from '../../components/abacus/abacusController';
import { AbacusLayout } from '../../components/abacus/AbacusLayout';
import {
  useAbacusInput,
  useAbacusValue,
} from '../../components/abacus/useAbacus';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import {
  getQuotientUnitColumn,
  isAcceptedValue,
} from '../../domain/problems/acceptedValues';
import { AnswerButtons } from './AnswerButtons';
import { AnswerFeedback } from './AnswerFeedback';
import { CorrectChip } from './CorrectChip';
import { ProblemCard } from './ProblemCard';
import { SessionHeader } from './SessionHeader';
import { useDiagnosis } from './useDiagnosis';
import { useProblemAnnouncement } from './useProblemAnnouncement';
import type { Session } from './useSession';
import { useSessionAbacus } from './useSessionAbacus';

type CheckButtonProps = { controller: AbacusController; onPress: () => void };

function CheckButton({ controller, onPress }: CheckButtonProps) {
  const isCleared = useAbacusValue(controller, value => value === 0);
  return (
    <Button label="Check" isWide isDisabled={isCleared} onPress={onPress} />
  );
}

export function RelaxSession({ session }: { session: Session }) {
  const { problem, problemIndex, status } = session;
  const controller = useSessionAbacus(session);
  const diagnosis = useDiagnosis(session);
  useProblemAnnouncement(session);

  // Correcting the marked columns is a retry that keeps the other beads.
  useAbacusInput(controller, ({ value }) => {
    if (status === 'rejected' && value !== session.submittedValue) {
      session.retryProblem();
    }
  });

  function checkBeads() {
    const value = controller.getValue();
    session.checkAnswer(value, isAcceptedValue(problem, value));
  }

  return (
    <AbacusLayout
      header={<SessionHeader session={session} />}
      promptKey={`${problemIndex}-${status}`}
      abacus={{
        controller,
        errorColumns: diagnosis?.wrongColumnIndexes,
        quotientColumnIndex: getQuotientUnitColumn(problem),
      }}
      controls={
        <AnswerButtons
          session={session}
          controller={controller}
          submitButton={
            <CheckButton controller={controller} onPress={checkBeads} />
          }
        />
      }
    >
      {diagnosis ? (
        <AnswerFeedback session={session} diagnosis={diagnosis} />
      ) : (
        <ProblemCard
          problem={problem}
          accessories={
            <>
              <View>
                <CorrectChip session={session} />
              </View>
              <TextButton
                label="Show me"
                icon="play-circle"
                onPress={session.showSolution}
              />
            </>
          }
        />
      )}
    </AbacusLayout>
  );
}
