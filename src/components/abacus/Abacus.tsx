import { type ReactNode, useDeferredValue, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { getDigit, listColumnIndexes } from '../../domain/abacus/digits';
import { createGeometry, type Geometry } from '../../domain/abacus/geometry';
import { useLayout } from '../../hooks/useLayout';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import type { AbacusController } from './abacusController';
import type { BeadVisibility } from './BeadContent';
import { Beam } from './Beam';
import { Column } from './Column';
import { DigitRow } from './DigitRow';
import { type ColumnMarks, FrameShapes, getFrameRadius } from './FrameShapes';
import { RestingBeads } from './RestingBeads';
import { useClearAbacus } from './useAbacus';

export type AbacusOptions = ColumnMarks & {
  controller: AbacusController;
  isInteractive?: boolean;
  visibility?: BeadVisibility;
  /** Hides the value and the digits, whatever the value display setting. */
  isValueHidden?: boolean;
  /** The beads that must move to reach this value get an outline and an arrow. */
  targetValue?: number | null;
  /** The index of the ones column; greater than 0 with decimal places. */
  unitColumnIndex?: number;
  /** Replaces the default action of swipe-to-clear. */
  onSwipeClear?: () => void;
  /** Draws over the panel, in its coordinates. It receives no touches. */
  renderOverlay?: (geometry: Geometry) => ReactNode;
};

type AbacusProps = AbacusOptions & {
  maxWidth: number;
  /** Includes the row of digits. */
  maxHeight: number;
};

export function useIsValueShown({
  visibility = 'visible',
  isValueHidden = false,
}: AbacusOptions): boolean {
  const isValueVisible = useSetting('isValueVisible');
  return isValueVisible && !isValueHidden && visibility === 'visible';
}

export function Abacus({ maxWidth, maxHeight, ...options }: AbacusProps) {
  const {
    controller,
    isInteractive = true,
    visibility = 'visible',
    targetValue = null,
    unitColumnIndex = 0,
    onSwipeClear,
    renderOverlay,
    highlightedColumns,
    errorColumns,
    quotientColumnIndex,
  } = options;
  const { abacus: colors, shadows } = useTheme();
  const { isCompact, isTablet } = useLayout();
  const clearAbacus = useClearAbacus(controller);
  const columnCount = useSetting('columnCount');
  const areUnitMarksVisible = useSetting('areUnitMarksVisible');
  const isValueShown = useIsValueShown(options);
  const phoneDigitRowHeight = isCompact ? 22 : 28;
  const digitRowHeight = isTablet ? 48 : phoneDigitRowHeight;
  const geometry = useMemo(
    () => createGeometry(maxWidth, maxHeight - digitRowHeight, columnCount),
    [maxWidth, maxHeight, digitRowHeight, columnCount],
  );
  const { width, height, frameWidth } = geometry;
  // Mounting every bead's handlers takes several times as long as the rest of
  // the screen. A picture of the beads lets the screen open in the meantime.
  const areHandlersMounted = useDeferredValue(true, false);

  // A drag is measured in screen coordinates, which a rotation invalidates.
  useEffect(
    () => controller.cancelTouches,
    [controller, geometry, isInteractive],
  );

  const frameStyle = {
    height,
    borderRadius: getFrameRadius(geometry),
    boxShadow: shadows.abacus,
  };
  const panelStyle = [styles.panel, { margin: frameWidth }];

  return (
    <View style={{ width, height: height + digitRowHeight }}>
      <View testID="abacus" style={frameStyle}>
        <Svg width={Math.ceil(width)} height={Math.ceil(height)}>
          <FrameShapes
            geometry={geometry}
            colors={colors}
            unitColumnIndex={areUnitMarksVisible ? unitColumnIndex : null}
            highlightedColumns={highlightedColumns}
            errorColumns={errorColumns}
            quotientColumnIndex={quotientColumnIndex}
          />
          {!areHandlersMounted && visibility === 'visible' && (
            <RestingBeads
              value={controller.getValue()}
              geometry={geometry}
              colors={colors}
            />
          )}
        </Svg>
        {/* Never flattened: each change of pointerEvents would reparent every bead. */}
        <View
          collapsable={false}
          style={[panelStyle, !isInteractive && styles.inert]}
        >
          {areHandlersMounted &&
            listColumnIndexes(columnCount).map(columnIndex => (
              <Column
                key={columnIndex}
                controller={controller}
                columnIndex={columnIndex}
                unitColumnIndex={unitColumnIndex}
                geometry={geometry}
                visibility={visibility}
                isInteractive={isInteractive}
                targetDigit={
                  targetValue === null
                    ? null
                    : getDigit(targetValue, columnIndex)
                }
              />
            ))}
          {areHandlersMounted && (
            <Beam geometry={geometry} onSwipe={onSwipeClear ?? clearAbacus} />
          )}
        </View>
        {renderOverlay && (
          <View style={[panelStyle, styles.inert]}>
            {renderOverlay(geometry)}
          </View>
        )}
      </View>
      {isValueShown && (
        <DigitRow
          controller={controller}
          geometry={geometry}
          height={digitRowHeight}
          unitColumnIndex={unitColumnIndex}
          errorColumns={errorColumns}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  inert: { pointerEvents: 'none' },
});
