import { useState } from 'react';
import { NarrowContent } from '../../../components/NarrowContent';
import type { Session } from '../useSession';
import { FlashAnswer } from './FlashAnswer';
import { FlashMiss } from './FlashMiss';
import { FlashDisplay } from './FlashDisplay';

/** The 'flash' and 'readBeads' variants of Anzan. */
export function FlashSession({ session }: { session: Session }) {
  const attemptKey = `${session.problemIndex}-${session.wrongValues.length}`;
  const [flashedKey, setFlashedKey] = useState<string | null>(null);

  if (flashedKey === attemptKey) {
    return <FlashAnswer session={session} />;
  }
  // A session that is finished from a miss keeps showing it until the Summary.
  if (session.status !== 'answering') {
    return (
      <NarrowContent>
        <FlashMiss session={session} />
      </NarrowContent>
    );
  }
  return (
    <FlashDisplay
      session={session}
      onFinish={() => setFlashedKey(attemptKey)}
    />
  );
}
