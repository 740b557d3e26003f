import { useState } from 'react';
import { AbacusLayout } from '../../../components/abacus/AbacusLayout';
import { BackButton } from '../../../components/BackButton';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Chip } from '../../../components/Chip';
import { Entrance } from '../../../components/Entrance';
import { IconButton } from '../../../components/IconButton';
import { getQuotientUnitColumn } from '../../../domain/problems/acceptedValues';
import { countOutcomes } from '../../../domain/sessions/result';
import { COUNTDOWN_CUES } from '../../../domain/sessions/timeline';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectBest } from '../../../store/bestSlice';
import { useAppStore } from '../../../store/hooks';
import { ClearButton } from '../ClearButton';
import { CountdownBeat } from '../CountdownBeat';
import { PausedMessage } from '../PausedMessage';
import { ProblemCard } from '../ProblemCard';
import { PromptCard } from '../PromptCard';
import { useProblemAnnouncement } from '../useProblemAnnouncement';
import type { Session } from '../useSession';
import { useSessionAbacus } from '../useSessionAbacus';
import { useTimeline } from '../useTimeline';
import { ChallengeHeader } from './ChallengeHeader';
import { useAutoCheck } from './useAutoCheck';

function Countdown({ onFinish }: { onFinish: () => void }) {
  const cue = useTimeline(COUNTDOWN_CUES, onFinish);
  useAnnouncement('Get ready');
  return cue?.kind === 'countdown' && <CountdownBeat beat={cue.beat} />;
}

export function ChallengeSession({ session }: { session: Session }) {
  const { problem, problemIndex, isRunning, isInterrupted, isPaused } = session;
  const controller = useSessionAbacus(session);
  const appStore = useAppStore();
  const [best] = useState(() =>
    selectBest(appStore.getState(), session.plan.setup),
  );
  const { correctCount } = countOutcomes(session);
  const runPendingCheck = useAutoCheck(session, controller);
  useProblemAnnouncement(session);

  function expireSession() {
    runPendingCheck();
    session.expireSession();
  }

  function skipProblem() {
    // After a stall, a press can be handled between the expiry and its timeout.
    if (session.getRemainingMs() > 0) {
      session.advanceProblem();
    }
  }

  const accessories = (
    <>
      <Entrance key={correctCount}>
        <Chip tone="success" icon="check" text={`${correctCount} solved`} />
      </Entrance>
      {best && (
        <Chip tone="reward" icon="trophy" text={`Best ${best.solvedCount}`} />
      )}
    </>
  );

  function renderPrompt() {
    if (isPaused || isInterrupted) {
      return (
        <PromptCard accessories={accessories}>
          <PausedMessage message="The clock has stopped." />
        </PromptCard>
      );
    }
    if (!session.hasStarted) {
      return (
        <PromptCard accessories={accessories}>
          <Countdown onFinish={session.startClock} />
        </PromptCard>
      );
    }
    return (
      <ProblemCard
        problem={problem}
        accessories={accessories}
        hint="Moves on by itself when the beads are right."
      />
    );
  }

  return (
    <AbacusLayout
      header={
        <ChallengeHeader
          session={session}
          onExpire={expireSession}
          closeButton={<BackButton kind="close" />}
          pauseButton={
            <IconButton
              icon="pause"
              label="Pause"
              isDisabled={isPaused}
              onPress={() => session.setIsPaused(true)}
            />
          }
        />
      }
      abacus={{
        controller,
        isInteractive: isRunning,
        quotientColumnIndex: isRunning ? getQuotientUnitColumn(problem) : null,
      }}
      controls={
        <ButtonRow stateKey={`${problemIndex}-${isPaused}`}>
          {isPaused ? (
            <Button
              label="Resume"
              icon="play"
              isWide
              onPress={() => session.setIsPaused(false)}
            />
          ) : (
            <>
              <ClearButton controller={controller} isWide />
              <Button
                label="Skip"
                variant="secondary"
                isWide
                isDisabled={!isRunning}
                onPress={skipProblem}
              />
            </>
          )}
        </ButtonRow>
      }
    >
      {renderPrompt()}
    </AbacusLayout>
  );
}
