import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import type { ColorRole } from '../theme/palettes';
import {
  LINE_HEIGHT_RATIO,
  TEXT_PRESETS,
  type TextPreset,
} from '../theme/typography';

export type TextProps = NativeTextProps & {
  preset?: TextPreset;
  color?: ColorRole;
  isCentered?: boolean;
};

export function Text({
  preset = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...nativeProps
}: TextProps) {
  const { colors } = useTheme();
  const { scale } = useLayout();
  const { fontFamily, fontSize, maxScale } = TEXT_PRESETS[preset];

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        {
          fontFamily,
          fontSize: fontSize * scale,
          lineHeight: Math.ceil(fontSize * scale * LINE_HEIGHT_RATIO),
          color: colors[color],
        },
        preset === 'label' && styles.label,
        isCentered && styles.centered,
        style,
      ]}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 0.8, textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
});
