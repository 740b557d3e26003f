import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { AUTO_CHECK_DELAY_MS } from '../../src/domain/sessions/problemSource';
import { advanceTime, pressButton, readText } from '../support/app';
import { setBeads } from '../support/beads';
import { listSteps, passStep, renderLessonStep } from './lessonPlayer';

test('closing during the check of the last step finishes the lesson', async () => {
  const steps = listSteps('add-earth-beads');
  await renderLessonStep('add-earth-beads', steps.length - 1);
  await setBeads(steps.at(-1).targetValue);
  await advanceTime(AUTO_CHECK_DELAY_MS);

  await pressButton('Close');

  expect(readText('lesson-add-earth-beads')).toContain('Done');
});

test('a failure to save the finished lesson is shown above the celebration', async () => {
  const steps = listSteps('add-earth-beads');
  const { store } = await renderLessonStep('add-earth-beads', steps.length - 1);
  store.failWrites();

  await passStep(steps.at(-1));

  const dialog = within(screen.UNSAFE_getByType(Modal));
  expect(dialog.getByText('Progress could not be saved')).toBeOnTheScreen();
});
