import { createContext, useContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';

export type Layout = {
  /** The size of the safe area, in dp. */
  width: number;
  height: number;
  insets: EdgeInsets;
  isLandscape: boolean;
  isTablet: boolean;
  /** True on a small phone, and on any phone in landscape. */
  isCompact: boolean;
  /** The factor applied to text and controls, for viewing from a distance. */
  scale: number;
  /** The system's text scale; 1 is the default. */
  fontScale: number;
  hasLargeText: boolean;
  /** True above `EXTRA_LARGE_FONT_SCALE`; decorative icons and pictures are omitted. */
  hasExtraLargeText: boolean;
  /** The gap between the header, the content and the controls. */
  spacing: number;
  /** The gap below the controls. A home bar's inset already provides most of it. */
  bottomSpacing: number;
};

const TABLET_MIN_SIDE = 600;
const COMPACT_MAX_HEIGHT = 680;
const TABLET_SCALE = 1.25;
const LARGE_FONT_SCALE = 1.15;
const EXTRA_LARGE_FONT_SCALE = 1.4;

export function createLayout(
  frame: { width: number; height: number },
  insets: EdgeInsets,
  fontScale: number,
): Layout {
  const height = frame.height - insets.top - insets.bottom;
  const isTablet = Math.min(frame.width, frame.height) >= TABLET_MIN_SIDE;
  const isCompact = !isTablet && height < COMPACT_MAX_HEIGHT;
  const spacing = isCompact ? SPACING.sm : SPACING.gap;
  return {
    width: frame.width - insets.left - insets.right,
    height,
    insets,
    isLandscape: frame.width > frame.height,
    isTablet,
    isCompact,
    scale: isTablet ? TABLET_SCALE : 1,
    fontScale,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
    hasExtraLargeText: fontScale > EXTRA_LARGE_FONT_SCALE,
    spacing,
    bottomSpacing: Math.max(SPACING.xs, spacing - insets.bottom),
  };
}

export const LayoutContext = createContext<Layout | null>(null);

export function useLayout(): Layout {
  const layout = useContext(LayoutContext);
  if (!layout) {
    throw new Error('useLayout requires a LayoutContext provider.');
  }
  return layout;
}
