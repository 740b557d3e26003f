import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Geometry } from '../../domain/abacus/geometry';
import { useSetting } from '../../hooks/useSetting';

type BeamProps = { geometry: Geometry; onSwipe: () => void };

/** The invisible target of swipe-to-clear, laid over the beam. */
export function Beam({ geometry, onSwipe }: BeamProps) {
  const gesture = usePanGesture({
    testID: 'abacus-beam-pan',
    enabled: useSetting('isSwipeClearEnabled'),
    runOnJS: true,
    activeOffsetX: [-24, 24],
    failOffsetY: [-16, 16],
    onDeactivate: ({ canceled }) => {
      if (!canceled) {
        onSwipe();
      }
    },
  });
  const { beamTop, beamBottom } = geometry;

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="abacus-beam"
        style={[styles.beam, { top: beamTop, height: beamBottom - beamTop }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  beam: { position: 'absolute', width: '100%' },
});
