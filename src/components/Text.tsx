import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import type { ColorRole } from '../theme/palettes';
import {
  getFontSize,
  LINE_HEIGHT_RATIO,
  TEXT_PRESETS,
  type TextPreset,
} from '../theme/typography';

export type TextProps = NativeTextProps & {
  preset?: TextPreset;
  color?: ColorRole;
  isCentered?: boolean;
  /** Shrinks the font until the text fits in this many lines. */
  fitLineCount?: number;
};

/**
 * Applies the system's text scale itself: Android's `maxFontSizeMultiplier`
 * limits the font size but not the line height.
 */
export function Text({
  preset = 'body',
  color = 'text',
  isCentered = false,
  fitLineCount,
  style,
  ...nativeProps
}: TextProps) {
  const { colors } = useTheme();
  const { fontFamily } = TEXT_PRESETS[preset];
  const fontSize = getFontSize(preset, useLayout());
  const isFitted = fitLineCount !== undefined;
  // iOS cannot shrink a fixed line height, and falls back to a 4 pt font.
  const lineHeight = isFitted
    ? undefined
    : Math.ceil(fontSize * LINE_HEIGHT_RATIO);

  return (
    <NativeText
      allowFontScaling={false}
      adjustsFontSizeToFit={isFitted}
      numberOfLines={fitLineCount}
      style={[
        { fontFamily, fontSize, lineHeight, color: colors[color] },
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
