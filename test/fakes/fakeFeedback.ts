import type { Feedback } from '../../src/services/types';

/** A silent channel that counts what it was asked to play. */
export function createFakeFeedback() {
  const counts = { click: 0, success: 0, error: 0 };
  const feedback: Feedback = {
    playClick: () => (counts.click += 1),
    playSuccess: () => (counts.success += 1),
    playError: () => (counts.error += 1),
  };
  return { ...feedback, counts };
}
