import { AUTO_CHECK_DELAY_MS } from '../../src/domain/sessions/problemSource';
import { advanceTime, pressButton, readText } from '../support/app';
import { setBeads } from '../support/beads';
import { listSteps, renderLessonStep } from './lessonPlayer';

test('closing during the check of the last step finishes the lesson', async () => {
  const steps = listSteps('add-earth-beads');
  await renderLessonStep('add-earth-beads', steps.length - 1);
  await setBeads(steps.at(-1).targetValue);
  await advanceTime(AUTO_CHECK_DELAY_MS);

  await pressButton('Close');

  expect(readText('lesson-add-earth-beads')).toContain('Done');
});
