import { useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_STYLE } from '../theme/tokens';
import { IsDebouncingContext } from './PressDebounce';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a named `Pressable` with the pressed state. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchableProps) {
  const isDebouncing = useContext(IsDebouncingContext);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled || isDebouncing}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
