import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';

/** A row that ends below this fraction of the window is scrolled up to it. */
const MAX_BOTTOM_FRACTION = 0.75;

/** Scrolls the recommended row into view, once, when the list first appears. */
export function useRevealScroll() {
  const { height } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const rowRef = useRef<View>(null);
  const hasRevealed = useRef(false);

  function revealRow() {
    if (hasRevealed.current) {
      return;
    }
    hasRevealed.current = true;
    rowRef.current?.measureInWindow((_left, top, _width, rowHeight) => {
      const overflow = top + rowHeight - height * MAX_BOTTOM_FRACTION;
      scrollRef.current?.scrollTo({
        y: Math.max(0, overflow),
        animated: false,
      });
    });
  }

  return {
    scrollRef,
    recommendedRowProps: { ref: rowRef, onLayout: revealRow },
  };
}

export type RecommendedRowProps = ReturnType<
  typeof useRevealScroll
>['recommendedRowProps'];
