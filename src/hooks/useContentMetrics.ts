import { createContext, useContext } from 'react';
import { SPACING } from '../theme/tokens';
import { useLayout } from './useLayout';

const MAX_CONTENT_WIDTH = 1080;
const TWO_COLUMN_MIN_WIDTH = 620;

export const MaxContentWidthContext = createContext(MAX_CONTENT_WIDTH);

/** Returns the horizontal metrics of a scrolling screen's content. */
export function useContentMetrics() {
  const { width, scale, insets } = useLayout();
  const contentWidth = Math.min(
    width - 2 * SPACING.gutter * scale,
    useContext(MaxContentWidthContext),
  );
  const sideMargin = (width - contentWidth) / 2;
  const hasTwoColumns = contentWidth >= TWO_COLUMN_MIN_WIDTH;
  return {
    /** Whether `ResponsiveColumns` sets two columns, and the width of each. */
    hasTwoColumns,
    columnWidth: hasTwoColumns
      ? (contentWidth - SPACING.gap) / 2
      : contentWidth,
    /** The margin inside the safe area. */
    sideMargin,
    /** The same margin, for a view that extends to the edges of the window. */
    edgePadding: {
      paddingLeft: insets.left + sideMargin,
      paddingRight: insets.right + sideMargin,
    },
  };
}
