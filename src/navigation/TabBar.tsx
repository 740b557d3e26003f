import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';

const TABS = [
  { name: 'Home', icon: 'home', testID: 'tab-home' },
  { name: 'Badges', icon: 'medal', testID: 'tab-badges' },
  { name: 'Settings', icon: 'cog', testID: 'tab-settings' },
] as const;

// VoiceOver has no trait for the 'tab' role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const SPRING = { duration: 280, dampingRatio: 0.5 };

type TabProps = {
  name: string;
  icon: IconName;
  testID: string;
  isSelected: boolean;
  onPress: () => void;
};

function Tab({ name, icon, testID, isSelected, onPress }: TabProps) {
  const { colors } = useTheme();
  const { isLandscape } = useLayout();
  const color = isSelected ? 'primaryText' : 'mutedText';
  const iconStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withSpring(isSelected ? -1.5 : 0, SPRING) },
      { scale: withSpring(isSelected ? 1.12 : 1, SPRING) },
    ],
  }));

  return (
    <Touchable
      role={TAB_ROLE}
      label={name}
      testID={testID}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isLandscape && styles.landscapeTab]}
    >
      <Animated.View style={iconStyle}>
        <Icon name={icon} color={colors[color]} size={24} />
      </Animated.View>
      <Text preset="captionStrong" color={color} fitLineCount={1}>
        {name}
      </Text>
    </Touchable>
  );
}

/** Replaces the default bar, whose fixed height clips scaled text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.card,
    borderTopColor: colors.track,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(tab => (
        <Tab
          key={tab.name}
          {...tab}
          isSelected={state.routeNames[state.index] === tab.name}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs + 1,
  },
  landscapeTab: { flexDirection: 'row', gap: SPACING.sm },
});
