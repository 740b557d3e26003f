import { type ReactNode, useContext } from 'react';
import { MaxContentWidthContext } from '../hooks/useContentMetrics';
import { useLayout } from '../hooks/useLayout';

const TABLET_WIDTH = 600;

/** Sets a screen with little content in one centered column on a tablet. */
export function NarrowContent({ children }: { children: ReactNode }) {
  const defaultWidth = useContext(MaxContentWidthContext);
  const maxWidth = useLayout().isTablet ? TABLET_WIDTH : defaultWidth;
  return (
    <MaxContentWidthContext value={maxWidth}>{children}</MaxContentWidthContext>
  );
}
