import { ProgressHeader } from '../../components/ProgressHeader';
import type { Session } from './useSession';

type SessionHeaderProps = { session: Session; isInverse?: boolean };

export function SessionHeader({ session, isInverse }: SessionHeaderProps) {
  return (
    <ProgressHeader
      itemName="Problem"
      itemIndex={session.problemIndex}
      itemCount={session.problems.length}
      isInverse={isInverse}
    />
  );
}
