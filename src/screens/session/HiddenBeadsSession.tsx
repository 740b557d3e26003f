import { AbacusLayout } from '../../components/abacus/AbacusLayout';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { VARIANT_NAMES } from '../../content/sessionText';
import {
  getQuotientUnitColumn,
  isAcceptedValue,
} from '../../domain/problems/acceptedValues';
import { AnswerButtons } from './AnswerButtons';
import { AnswerFeedback } from './AnswerFeedback';
import { ColumnComparison } from './ColumnComparison';
import { ProblemCard } from './ProblemCard';
import { SessionHeader } from './SessionHeader';
import { useDiagnosis } from './useDiagnosis';
import { useProblemAnnouncement } from './useProblemAnnouncement';
import type { Session } from './useSession';
import { useSessionAbacus } from './useSessionAbacus';

const HINTS = {
  faint: 'Picture the beads as you move them.',
  hidden: 'Move the beads you can’t see.',
};

/** The 'hiddenBeads' and 'faintBeads' variants of Anzan. */
export function HiddenBeadsSession({ session }: { session: Session }) {
  const { problem, problemIndex, status } = session;
  const { variant } = session.plan.setup;
  const visibility = variant === 'faintBeads' ? 'faint' : 'hidden';
  const controller = useSessionAbacus(session);
  const diagnosis = useDiagnosis(session);
  useProblemAnnouncement(session);

  function revealBeads() {
    const value = controller.getValue();
    session.submitAnswer(value, isAcceptedValue(problem, value));
  }

  return (
    <AbacusLayout
      header={<SessionHeader session={session} />}
      promptKey={`${problemIndex}-${status}`}
      abacus={{
        controller,
        visibility: diagnosis ? 'visible' : visibility,
        isInteractive: !diagnosis,
        errorColumns: diagnosis?.wrongColumnIndexes,
        renderOverlay: geometry =>
          diagnosis && (
            <ColumnComparison geometry={geometry} diagnosis={diagnosis} />
          ),
        quotientColumnIndex: getQuotientUnitColumn(problem),
      }}
      controls={
        <AnswerButtons
          session={session}
          controller={controller}
          submitButton={
            <Button label="Reveal" icon="eye" isWide onPress={revealBeads} />
          }
        />
      }
    >
      {diagnosis ? (
        <AnswerFeedback session={session} diagnosis={diagnosis} />
      ) : (
        <ProblemCard
          problem={problem}
          hint={HINTS[visibility]}
          accessories={
            <Text preset="label" color="mutedText">
              {VARIANT_NAMES[variant]}
            </Text>
          }
        />
      )}
    </AbacusLayout>
  );
}
