import { StyleSheet, View } from 'react-native';
import { Entrance } from '../../components/Entrance';
import { Numeral } from '../../components/Numeral';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../theme/tokens';

type CountdownBeatProps = { beat: number; isInverse?: boolean };

/** Small and inside an amber circle, so that it cannot be taken for an operand. */
export function CountdownBeat({ beat, isInverse = false }: CountdownBeatProps) {
  const { colors } = useTheme();
  const { isCompact, scale } = useLayout();
  const diameter = (isCompact ? 72 : 96) * scale;
  const circleStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: colors.timerTint,
  };
  return (
    <View testID="countdown" style={styles.container}>
      <Text preset="label" color={isInverse ? 'onInverseMuted' : 'mutedText'}>
        Get ready
      </Text>
      <Entrance key={beat} style={[styles.circle, circleStyle]}>
        <Numeral size={diameter / 2} color="timerText">
          {beat}
        </Numeral>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm },
  circle: { justifyContent: 'center', borderRadius: RADIUS.pill },
});
