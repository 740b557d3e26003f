import { StyleSheet, View } from 'react-native';
import {
  BeadPattern,
  type BeadPatternProps,
} from '../../../components/abacus/BeadPattern';
import { describeBeadPattern } from '../../../content/explanations/describeBeadPattern';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** Stays mounted and unflattened while invisible, because drawing it takes more than a frame. */
export function FlashedBeads({
  isVisible,
  ...patternProps
}: BeadPatternProps & { isVisible: boolean }) {
  useAnnouncement(isVisible ? describeBeadPattern(patternProps.value) : null);
  return (
    <View
      collapsable={false}
      testID={isVisible ? 'flash-beads' : undefined}
      style={[styles.pattern, !isVisible && styles.invisible]}
    >
      <BeadPattern {...patternProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute' },
  invisible: { opacity: 0 },
});
