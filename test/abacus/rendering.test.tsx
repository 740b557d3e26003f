import { screen } from '@testing-library/react-native';
import { advanceTime, openCard, renderApp } from '../support/app';
import { dragBead, touchBead } from '../support/beads';

/** React creates new props for each element whose parent has rendered again. */
function listProps(root) {
  return root.findAll(() => true).map(element => element.props);
}

function countChangedProps(before, after) {
  return after.filter((props, index) => props !== before[index]).length;
}

function getColumn(name) {
  return screen.getByRole('adjustable', { name });
}

beforeEach(async () => {
  await renderApp();
  await openCard('freeform');
  // The tab navigator renders once more from a timer of its own.
  await advanceTime(1000);
});

test('nothing renders while a finger moves', async () => {
  const before = listProps(screen.UNSAFE_root);

  const finger = await touchBead('bead-0-earth-3');
  await finger.moveBy(-10);
  await finger.moveBy(-30);

  expect(countChangedProps(before, listProps(screen.UNSAFE_root))).toBe(0);
});

test('a committed move renders its own column and no other', async () => {
  const onesBefore = listProps(getColumn('Ones'));
  const tensBefore = listProps(getColumn('Tens'));

  await dragBead('bead-0-earth-3', -30);

  expect(countChangedProps(onesBefore, listProps(getColumn('Ones')))).not.toBe(
    0,
  );
  expect(countChangedProps(tensBefore, listProps(getColumn('Tens')))).toBe(0);
});
