import { useState } from 'react';
import type { Session } from '../useSession';
import { FlashAnswer } from './FlashAnswer';
import { FlashMiss } from './FlashMiss';
import { FlashStage } from './FlashStage';

/** The 'flash' and 'readBeads' variants of Anzan. */
export function FlashSession({ session }: { session: Session }) {
  const attemptKey = `${session.problemIndex}-${session.wrongValues.length}`;
  const [flashedKey, setFlashedKey] = useState<string | null>(null);

  if (session.status === 'rejected') {
    return <FlashMiss session={session} />;
  }
  if (flashedKey === attemptKey || session.status === 'finished') {
    return <FlashAnswer session={session} />;
  }
  return (
    <FlashStage session={session} onFinish={() => setFlashedKey(attemptKey)} />
  );
}
