import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import type { Accent } from '../theme/palettes';
import { Icon, type IconName } from './Icon';

type IconTileProps = {
  icon: IconName;
  accent: Accent;
  size?: number;
  isRound?: boolean;
};

export function IconTile({
  icon,
  accent,
  size = 44,
  isRound = false,
}: IconTileProps) {
  const { foreground, tint } = useTheme().accents[accent];
  const sideLength = size * useLayout().scale;
  const tileStyle = {
    width: sideLength,
    height: sideLength,
    borderRadius: sideLength * (isRound ? 0.5 : 0.32),
    backgroundColor: tint,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} color={foreground} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
