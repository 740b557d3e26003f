import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { listBeadTaps } from './answers';
import { advanceTime } from './app';

const FRAME_MS = 17;
const START_Y = 500;

/** Runs `sendEvents`, then one frame, in which the UI thread reports to React. */
async function sendGestureEvents(sendEvents) {
  await act(async () => sendEvents());
  await advanceTime(FRAME_MS);
}

/** Puts a finger on a bead. Both handlers get the events that a device would send. */
export async function touchBead(testID) {
  const pan = createGestureController(`${testID}-pan`);
  const tap = createGestureController(`${testID}-tap`);
  let absoluteY = START_Y;
  let isDragging = false;
  await sendGestureEvents(() => {
    pan.begin({ absoluteY, y: 20 });
    tap.begin();
  });

  return {
    /** `distance` is in dp; negative is upward. */
    moveBy: distance =>
      sendGestureEvents(() => {
        absoluteY += distance;
        if (!isDragging) {
          isDragging = true;
          tap.cancel();
          pan.activate({ absoluteY });
        }
        pan.update({ absoluteY });
      }),
    lift: () =>
      sendGestureEvents(() => {
        if (isDragging) {
          pan.end({ absoluteY });
        } else {
          pan.fail({ absoluteY });
          tap.activate();
          tap.end();
        }
      }),
  };
}

export async function tapBead(testID) {
  const finger = await touchBead(testID);
  await finger.lift();
}

export async function dragBead(testID, distance) {
  const finger = await touchBead(testID);
  await finger.moveBy(distance);
  await finger.lift();
}

export async function swipeBeam() {
  const pan = createGestureController('abacus-beam-pan');
  await sendGestureEvents(() => {
    pan.begin();
    pan.activate();
    pan.end();
  });
}

/** Reads the value from the columns, as a screen reader does. */
export function readBeads(): number {
  const columns = screen.getAllByRole('adjustable');
  return Number(columns.map(column => column.props['aria-valuetext']).join(''));
}

export async function setBeads(value, startValue = readBeads()) {
  for (const testID of listBeadTaps(startValue, value)) {
    await tapBead(testID);
  }
}
