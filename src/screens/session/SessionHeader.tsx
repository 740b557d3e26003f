import { ProgressHeader } from '../../components/ProgressHeader';
import type { Session } from './useSession';

type SessionHeaderProps = { session: Session; isOnStage?: boolean };

export function SessionHeader({ session, isOnStage }: SessionHeaderProps) {
  return (
    <ProgressHeader
      itemName="Problem"
      itemIndex={session.problemIndex}
      itemCount={session.problems.length}
      isOnStage={isOnStage}
    />
  );
}
