import { AbacusLayout } from '../../components/abacus/AbacusLayout';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Text } from '../../components/Text';
import { VARIANT_NAMES } from '../../content/sessionText';
import {
  getQuotientUnitColumn,
  isAcceptedValue,
} from '../../domain/problems/acceptedValues';
import { AnswerFeedback } from './AnswerFeedback';
import { ClearButton } from './ClearButton';
import { ColumnComparison } from './ColumnComparison';
import { MissButtons } from './MissButtons';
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
  const stateKey = `${problemIndex}-${status}`;
  useProblemAnnouncement(session);

  function revealBeads() {
    const value = controller.getValue();
    session.submitAnswer(value, isAcceptedValue(problem, value));
  }

  function retryFromZero() {
    controller.setValue(0);
    session.retryProblem();
  }

  function renderButtons() {
    switch (status) {
      case 'rejected':
        return (
          <MissButtons
            onSkip={session.advanceProblem}
            onRetry={retryFromZero}
          />
        );
      case 'accepted':
        return <Button label="Next" isWide onPress={session.advanceProblem} />;
      default:
        return (
          <>
            <Button
              label="Skip"
              variant="secondary"
              onPress={session.advanceProblem}
            />
            <ClearButton controller={controller} />
            <Button label="Reveal" icon="eye" isWide onPress={revealBeads} />
          </>
        );
    }
  }

  return (
    <AbacusLayout
      header={<SessionHeader session={session} />}
      promptKey={stateKey}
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
        <ButtonRow stateKey={stateKey} isDebouncedOnMount>
          {renderButtons()}
        </ButtonRow>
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
