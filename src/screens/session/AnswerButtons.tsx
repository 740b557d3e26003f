import type { ReactNode } from 'react';
import type { AbacusController } from '../../components/abacus/abacusController';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ClearButton } from './ClearButton';
import { MissButtons } from './MissButtons';
import type { Session } from './useSession';

type AnswerButtonsProps = {
  session: Session;
  controller: AbacusController;
  submitButton: ReactNode;
};

/** The controls of a session in which the learner submits the beads. */
export function AnswerButtons({
  session,
  controller,
  submitButton,
}: AnswerButtonsProps) {
  const { problemIndex, status, advanceProblem } = session;

  function retryFromZero() {
    controller.setValue(0);
    session.retryProblem();
  }

  function renderButtons() {
    switch (status) {
      case 'rejected':
        return <MissButtons onSkip={advanceProblem} onRetry={retryFromZero} />;
      case 'accepted':
        return <Button label="Next" isWide onPress={advanceProblem} />;
      default:
        return (
          <>
            <Button label="Skip" variant="secondary" onPress={advanceProblem} />
            <ClearButton controller={controller} />
            {submitButton}
          </>
        );
    }
  }

  return (
    <ButtonRow stateKey={`${problemIndex}-${status}`} isDebouncedOnMount>
      {renderButtons()}
    </ButtonRow>
  );
}
