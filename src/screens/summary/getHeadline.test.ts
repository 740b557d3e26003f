import {
  createRecord,
  createResult,
  createSkippedRecord,
  repeatRecord,
} from '../../../test/storage/sessionResults';
import { getHeadline } from './getHeadline';

const NO_AWARDS = { newBadgeIds: [], previousBest: null, isNewBest: false };

test.each([
  [10, 'Not a bead wrong!', true],
  [7, 'Well done!', false],
  [6, 'Good practice', false],
  [0, 'A tricky set', false],
])('%d of 10 correct is "%s"', (correctCount, title, isCelebration) => {
  const records = [
    ...repeatRecord(correctCount, createRecord()),
    ...repeatRecord(10 - correctCount, createSkippedRecord()),
  ];

  expect(getHeadline(createResult({ records }), NO_AWARDS)).toMatchObject({
    title,
    isCelebration,
  });
});
