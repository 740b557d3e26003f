import { createProblem } from '../../src/domain/problems/operands';
import { DEFAULT_SETUPS } from '../../src/domain/sessions/setup';
import { finishSession } from '../../src/store/finishSession';
import {
  setFreeformDecimalCount,
  setFreeformValue,
} from '../../src/store/freeformSlice';
import { finishLesson, saveLessonStep } from '../../src/store/lessonsSlice';
import { updateSettings } from '../../src/store/settingsSlice';
import { saveSetup } from '../../src/store/setupSlice';
import { createFakeStore } from '../fakes/fakeStore';
import { launchStore } from './launchStore';
import {
  createChallengeResult,
  createMissedRecord,
  createRecord,
  createResult,
  createSkippedRecord,
  repeatRecord,
} from './sessionResults';

/** A learner's actions, which together write every key. */
export const JOURNEY_ACTIONS = [
  updateSettings({ themeId: 'matcha', isLeftHanded: true }),
  saveLessonStep({ lessonId: 'first', stepIndex: 2 }),
  finishLesson('first'),
  saveSetup({ mode: 'relax', setup: { ...DEFAULT_SETUPS.relax, level: 3 } }),
  finishSession(createResult({ records: repeatRecord(10) })),
  setFreeformValue(123456789),
  updateSettings({ columnCount: 7 }),
  finishSession(createChallengeResult(4, 1)),
  finishSession(
    createResult({
      mode: 'anzan',
      records: [
        createMissedRecord(createProblem('add', [52, -17, 30])),
        createSkippedRecord(createProblem('div', [1692, 36])),
        createRecord(createProblem('mul', [23, 4])),
      ],
    }),
  ),
  finishSession(createChallengeResult(15)),
  saveLessonStep({ lessonId: 'second', stepIndex: 4 }),
  setFreeformDecimalCount(2),
  setFreeformValue(1625),
];

/** Returns a fake store, and the running app that saved the journey to it. */
export async function playJourney() {
  const store = createFakeStore();
  const app = await launchStore(store);
  for (const action of JOURNEY_ACTIONS) {
    await app.save(action);
  }
  return { store, app };
}
