import { getRestOffsets, getTouchMargins } from './beads';
import { createColumnState, createSnapshot, reduceColumn } from './columnState';
import { createGeometry } from './geometry';

const geometry = createGeometry(378, 310, 9);
const { travel, beadHeight } = geometry;
const HEAVEN = 0;

function applyEvents(digit, ...events) {
  return events.reduce(
    (state, event) =>
      reduceColumn(
        state,
        { localY: getCenterY(state.digit, event.beadIndex), ...event },
        geometry,
      ),
    createColumnState(digit),
  );
}

function getCenterY(digit, beadIndex) {
  return getTouchMargins(digit, beadIndex).above * travel + beadHeight / 2;
}

function createEventFactory(type) {
  return (beadIndex, absoluteY = 0) => ({ type, beadIndex, absoluteY });
}

const startDrag = createEventFactory('dragStart');
const moveDrag = createEventFactory('dragMove');
const releaseDrag = createEventFactory('dragRelease');
const cancelDrag = createEventFactory('dragCancel');
const finishTap = createEventFactory('pressTap');
const endPress = createEventFactory('pressEnd');

function startPress(beadIndex, togglesImmediately) {
  return { type: 'pressStart', beadIndex, togglesImmediately };
}

function getDigitAfterStroke(digit, beadIndex, distance) {
  return applyEvents(
    digit,
    startDrag(beadIndex),
    moveDrag(beadIndex, distance),
    releaseDrag(beadIndex, distance),
  ).digit;
}

describe('drag style', () => {
  test('a bead follows the finger and pushes the beads above it', () => {
    const state = applyEvents(0, startDrag(2), moveDrag(2, -travel / 2));
    expect(createSnapshot(state, geometry).offsets).toEqual([
      0, 0.5, 0.5, 1, 1,
    ]);
  });

  test('a bead pushes the beads below it', () => {
    const state = applyEvents(4, startDrag(3), moveDrag(3, travel / 2));
    expect(createSnapshot(state, geometry).offsets).toEqual([
      0, 0, 0, 0.5, 0.5,
    ]);
  });

  test('the digit does not change before the release', () => {
    expect(applyEvents(0, startDrag(1), moveDrag(1, -travel)).digit).toBe(0);
  });

  test.each([
    [-7.9, 0],
    [-8, 1],
  ])('a push of %d dp on the first earth bead gives %i', (distance, digit) => {
    expect(getDigitAfterStroke(0, 1, distance)).toBe(digit);
  });

  test('lowering only the third bead of 3 gives 2', () => {
    expect(getDigitAfterStroke(3, 3, travel)).toBe(2);
  });

  test('a push against the frame moves nothing', () => {
    expect(getDigitAfterStroke(0, 2, 60)).toBe(0);
  });

  test('a flick with no move event completes', () => {
    expect(applyEvents(0, startDrag(4), releaseDrag(4, -25)).digit).toBe(4);
  });

  test('a finger that returns leaves the beads that it pushed', () => {
    const events = [startDrag(3), moveDrag(3, -travel), releaseDrag(3, 0)];
    expect(applyEvents(0, ...events).digit).toBe(2);
  });

  test('a cancelled drag reverts', () => {
    const events = [startDrag(3), moveDrag(3, -travel), cancelDrag(3)];
    expect(applyEvents(0, ...events)).toEqual(createColumnState(0));
  });

  test('a plain tap toggles on release', () => {
    expect(applyEvents(0, startPress(2, false), finishTap(2)).digit).toBe(2);
  });

  test('a cancelled tap moves nothing', () => {
    expect(applyEvents(0, startPress(2, false), endPress(2)).digit).toBe(0);
  });

  test('the impact precedes the release', () => {
    const state = applyEvents(0, startDrag(1), moveDrag(1, -travel));
    expect(createSnapshot(state, geometry).contactDigit).toBe(1);
  });
});

describe('a stroke across the beam', () => {
  test('makes 4 + 1 in one stroke', () => {
    expect(getDigitAfterStroke(4, HEAVEN, 100)).toBe(5);
  });

  test('makes 5 − 1 in one stroke', () => {
    expect(getDigitAfterStroke(5, 4, -230)).toBe(4);
  });

  test('moves nothing beyond the beam if it stops on the beam', () => {
    const distance = geometry.beamBottom - beadHeight / 2;
    expect(getDigitAfterStroke(4, HEAVEN, distance)).toBe(9);
  });
});

describe('two fingers on one column', () => {
  test('a pinch on an empty column gives 8', () => {
    const state = applyEvents(
      0,
      startDrag(HEAVEN),
      startDrag(3),
      releaseDrag(HEAVEN, travel),
      releaseDrag(3, -travel),
    );
    expect(state.digit).toBe(8);
  });

  test('a resting finger does not undo the push of another', () => {
    const state = applyEvents(
      0,
      startDrag(1),
      startDrag(3),
      releaseDrag(3, -travel),
      releaseDrag(1, 0),
    );
    expect(state.digit).toBe(3);
  });

  test('opposing fingers do not make beads overlap', () => {
    const state = applyEvents(
      2,
      startDrag(2),
      startDrag(3),
      moveDrag(2, travel),
      moveDrag(3, -travel / 2),
    );
    expect(createSnapshot(state, geometry).offsets).toEqual([
      0, 0, 0.5, 0.5, 1,
    ]);
  });

  test('cancelling one finger keeps the push of the other', () => {
    const state = applyEvents(
      0,
      startDrag(HEAVEN),
      startDrag(2),
      moveDrag(HEAVEN, travel),
      moveDrag(2, -travel),
      cancelDrag(HEAVEN),
    );
    expect(createSnapshot(state, geometry).offsets).toEqual(getRestOffsets(2));
  });
});

describe('tap style', () => {
  test('a bead toggles at touch-down', () => {
    expect(applyEvents(0, startPress(HEAVEN, true)).digit).toBe(5);
  });

  test.each([
    [1, 3],
    [3, 1],
  ])('fingers on earth beads %i and %i raise three', (first, second) => {
    const events = [startPress(first, true), startPress(second, true)];
    expect(applyEvents(0, ...events).digit).toBe(3);
  });
});

test.each([releaseDrag(1, -travel), finishTap(1)])(
  '$type of an untracked finger has no effect',
  event => {
    expect(applyEvents(0, event).digit).toBe(0);
  },
);
