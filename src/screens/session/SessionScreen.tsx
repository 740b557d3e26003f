import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import type { SessionPlan } from '../../domain/sessions/setup';
import { isFlashed } from '../../domain/sessions/setupRules';
import { ChallengeSession } from './challenge/ChallengeSession';
import { FlashSession } from './flash/FlashSession';
import { HiddenBeadsSession } from './HiddenBeadsSession';
import { LeaveDialog } from './LeaveDialog';
import { RelaxSession } from './RelaxSession';
import { useSession } from './useSession';

function getSessionComponent({ mode, setup }: SessionPlan) {
  switch (mode) {
    case 'relax':
      return RelaxSession;
    case 'challenge':
      return ChallengeSession;
    case 'anzan':
      return isFlashed(mode, setup) ? FlashSession : HiddenBeadsSession;
  }
}

export function SessionScreen({
  route,
}: StaticScreenProps<{ plan: SessionPlan }>) {
  // Two openers pressed at once change the params after the problems are created.
  const [plan] = useState(route.params.plan);
  const session = useSession(plan);
  const SessionComponent = getSessionComponent(plan);
  return (
    <>
      <SessionComponent session={session} />
      {session.leaveRequest && <LeaveDialog request={session.leaveRequest} />}
    </>
  );
}
