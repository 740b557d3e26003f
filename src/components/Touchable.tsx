import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_STYLE } from '../theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a named `Pressable` with the pressed state. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
