import type { StaticScreenProps } from '@react-navigation/native';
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
  const session = useSession(route.params.plan);
  const SessionComponent = getSessionComponent(session.plan);
  return (
    <>
      <SessionComponent session={session} />
      {session.leaveRequest && <LeaveDialog request={session.leaveRequest} />}
    </>
  );
}
