import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import tinycolor from 'tinycolor2';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { useGradientId } from '../hooks/useGradientId';
import { type Accent, MEDAL_COLORS } from '../theme/palettes';
import { Icon, type IconName } from './Icon';

type MedalProps = {
  icon: IconName;
  /** `null` draws the grey medal of an unearned badge. */
  accent: Accent | null;
  size: number;
};

export function Medal({ icon, accent, size }: MedalProps) {
  const { colors } = useTheme();
  const gradientId = useGradientId();
  const diameter = size * useLayout().scale;
  const baseColor = accent ? MEDAL_COLORS[accent] : colors.track;
  const lightenBase = (percent: number) =>
    tinycolor(baseColor)
      .lighten(accent ? percent : percent / 5)
      .toHexString();

  return (
    <View style={{ width: diameter, height: diameter }}>
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={lightenBase(14)} />
            <Stop offset="1" stopColor={baseColor} />
          </LinearGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={lightenBase(24)} />
        <Circle cx={50} cy={50} r={43} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.icon}>
        <Icon
          name={icon}
          color={accent ? colors.onPrimary : colors.outline}
          size={size * 0.5}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
