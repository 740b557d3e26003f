import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { MoveStyle } from '../../domain/settings';
import type { ColumnMotion } from './useColumnMotion';

/** The vertical movement, in dp, at which a touch becomes a drag. */
const DRAG_THRESHOLD = 4;
/** The sideways drift, in dp, that still counts as a tap. */
const MAX_TAP_DISTANCE = 14;
/** Longer than the default, because young children press slowly. */
const MAX_TAP_DURATION_MS = 1000;

export type BeadGestureOptions = {
  beadIndex: number;
  testID: string;
  moveStyle: MoveStyle;
  dispatchEvent: ColumnMotion['dispatchEvent'];
};

/** Translates the touches on one bead into the events of its column. */
export function useBeadGesture({
  beadIndex,
  testID,
  moveStyle,
  dispatchEvent,
}: BeadGestureOptions) {
  const togglesImmediately = moveStyle === 'tap';

  // Positions come from `absoluteY`: `translationY` restarts at activation,
  // which would lose a flick that lasts one frame.
  const panGesture = usePanGesture({
    testID: `${testID}-pan`,
    enabled: moveStyle === 'drag',
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    cancelsJSResponder: false,
    onBegin: ({ absoluteY, y }) => {
      dispatchEvent({ type: 'dragStart', beadIndex, absoluteY, localY: y });
    },
    onUpdate: ({ absoluteY }) => {
      dispatchEvent({ type: 'dragMove', beadIndex, absoluteY });
    },
    onFinalize: ({ absoluteY, canceled }) => {
      dispatchEvent(
        canceled
          ? { type: 'dragCancel', beadIndex }
          : { type: 'dragRelease', beadIndex, absoluteY },
      );
    },
  });

  const tapGesture = useTapGesture({
    testID: `${testID}-tap`,
    maxDistance: MAX_TAP_DISTANCE,
    maxDuration: MAX_TAP_DURATION_MS,
    shouldCancelWhenOutside: false,
    cancelsJSResponder: false,
    onBegin: () => {
      dispatchEvent({ type: 'pressStart', beadIndex, togglesImmediately });
    },
    onFinalize: ({ canceled }) => {
      if (!canceled && !togglesImmediately) {
        dispatchEvent({ type: 'pressTap', beadIndex });
      }
      dispatchEvent({ type: 'pressEnd', beadIndex });
    },
  });

  return useCompetingGestures(panGesture, tapGesture);
}
