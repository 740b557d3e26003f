import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Numeral } from '../../components/Numeral';
import type { Geometry } from '../../domain/abacus/geometry';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../theme/tokens';

const MIN_LABEL_HEIGHT = 18;

/** Returns the height of a label that just covers the beam. */
export function getLabelHeight({ beamTop, beamBottom }: Geometry): number {
  return Math.max(MIN_LABEL_HEIGHT, (beamBottom - beamTop) * 1.1);
}

type AbacusLabelProps = {
  text: string;
  fontSize: number;
  style: StyleProp<ViewStyle>;
  isSecondary?: boolean;
};

/** A pill of text over the abacus. It scales with the beads, not with the system's text size. */
export function AbacusLabel({
  text,
  fontSize,
  style,
  isSecondary = false,
}: AbacusLabelProps) {
  const { colors } = useTheme();
  const backgroundColor = isSecondary ? colors.timerTint : colors.primary;
  return (
    <View style={[styles.label, { backgroundColor }, style]}>
      <Numeral size={fontSize} color={isSecondary ? 'timerText' : 'onPrimary'}>
        {text}
      </Numeral>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { justifyContent: 'center', borderRadius: RADIUS.pill },
});
