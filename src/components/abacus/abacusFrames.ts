import type { Layout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import { getButtonHeight } from '../Button';

type Frame = {
  left: number;
  top: number;
  width: number;
  height: number;
};

type AbacusFrames = {
  /** The header and the prompt. It includes a gutter on each side. */
  panel: Frame;
  /** The value, the abacus and its digits. */
  abacus: Frame;
  /** It includes a gutter on each side. */
  controls: Frame;
  valueHeight: number;
};

const PORTRAIT_HEIGHT_FRACTION = 0.415;

/** The margin beside a full-width abacus. */
export const ABACUS_MARGIN = 5;

/** Returns the height of the abacus and its digits in portrait. */
export function getPortraitAbacusHeight(layout: Layout): number {
  return Math.round(
    Math.min(layout.height * PORTRAIT_HEIGHT_FRACTION, layout.width * 0.875),
  );
}

/**
 * Divides the safe area. The frames depend on the layout alone, so the abacus
 * neither moves nor resizes when the prompt changes.
 */
export function computeAbacusFrames(
  layout: Layout,
  isLeftHanded: boolean,
): AbacusFrames {
  const { width, height, isLandscape, isCompact, isTablet } = layout;
  const controlsHeight = getButtonHeight(layout);
  const controlsTop = height - controlsHeight - layout.bottomSpacing;
  const phoneValueHeight = isCompact ? 30 : 42;
  const valueHeight = isTablet ? 84 : phoneValueHeight;

  if (isLandscape) {
    const panelWidth = Math.round(Math.max(280, Math.min(width * 0.39, 430)));
    const left = isLeftHanded ? width - panelWidth : 0;
    return {
      panel: { left, top: 0, width: panelWidth, height: controlsTop },
      controls: {
        left,
        top: controlsTop,
        width: panelWidth,
        height: controlsHeight,
      },
      abacus: {
        left: isLeftHanded ? SPACING.gap : panelWidth,
        top: SPACING.xs,
        width: width - panelWidth - SPACING.gap,
        height: height - 2 * SPACING.xs,
      },
      valueHeight,
    };
  }

  const abacusHeight = valueHeight + getPortraitAbacusHeight(layout);
  const abacusTop = controlsTop - layout.spacing / 2 - abacusHeight;
  return {
    panel: { left: 0, top: 0, width, height: abacusTop },
    controls: { left: 0, top: controlsTop, width, height: controlsHeight },
    abacus: {
      left: ABACUS_MARGIN,
      top: abacusTop,
      width: width - 2 * ABACUS_MARGIN,
      height: abacusHeight,
    },
    valueHeight,
  };
}
