import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useLayout } from '../hooks/useLayout';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; color: string; size?: number };

/** Always decorative: the enclosing control carries the accessible name. */
export function Icon({ name, color, size = 22 }: IconProps) {
  const { scale } = useLayout();
  return (
    <MaterialDesignIcons
      name={name}
      color={color}
      size={size * scale}
      aria-hidden
    />
  );
}
