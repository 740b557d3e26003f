import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePromptWidth } from '../../components/abacus/AbacusLayout';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatNumber } from '../../domain/formatNumber';
import { listTerms } from '../../domain/problems/formatProblem';
import type { Problem } from '../../domain/problems/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { getRowWidthEm, TermRow } from './TermRow';

const SIDE_WIDTH = 116;
/** Three rows fit the card at this multiple of the usual height. */
const SHORT_SUM_SCALE = 1.5;

type ColumnSumProps = { problem: Problem; accessories: ReactNode };

/** The numbers of a problem, stacked, with a marker that keeps the learner's row. */
export function ColumnSum({ problem, accessories }: ColumnSumProps) {
  const { colors } = useTheme();
  const { isCompact, scale } = useLayout();
  const isLeftHanded = useSetting('isLeftHanded');
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [rowIndex, setRowIndex] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const terms = listTerms(problem);
  const labels = terms.map(({ symbol, magnitude }) =>
    `${symbol} ${formatNumber(magnitude)}`.trim(),
  );
  const minRowHeight = (isCompact ? 28 : 38) * scale;
  const rowHeight = minRowHeight * (terms.length <= 3 ? SHORT_SUM_SCALE : 1);
  const rowWidth = usePromptWidth() - SIDE_WIDTH * scale - SPACING.gutter;
  const size = Math.min(rowHeight * 0.75, rowWidth / getRowWidthEm(terms));
  useAnnouncement(rowIndex > 0 ? labels[rowIndex] ?? null : null);

  useEffect(() => {
    if (viewportHeight > 0) {
      const y = (rowIndex + 0.5) * rowHeight - viewportHeight / 2;
      scrollRef.current?.scrollTo({
        y: Math.max(0, y),
        animated: !isMotionReduced,
      });
    }
  }, [rowIndex, rowHeight, viewportHeight, isMotionReduced]);

  return (
    <Card style={[styles.card, isLeftHanded && styles.mirrored]}>
      <View style={styles.viewport}>
        <ScrollView
          ref={scrollRef}
          testID="problem-text"
          nestedScrollEnabled
          persistentScrollbar
          style={StyleSheet.absoluteFill}
          contentContainerStyle={styles.rows}
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        >
          {terms.map((term, termIndex) => (
            <Touchable
              key={termIndex}
              label={labels[termIndex] ?? ''}
              aria-selected={termIndex === rowIndex}
              onPress={() => setRowIndex(termIndex)}
              style={[
                styles.row,
                { height: rowHeight },
                termIndex === rowIndex && {
                  backgroundColor: colors.primaryTint,
                },
              ]}
            >
              <TermRow
                term={term}
                terms={terms}
                size={size}
                color={termIndex < rowIndex ? 'mutedText' : 'text'}
              />
            </Touchable>
          ))}
        </ScrollView>
      </View>
      <View style={[styles.side, { width: SIDE_WIDTH * scale }]}>
        <View style={styles.accessories}>{accessories}</View>
        <Text
          preset="captionStrong"
          color="mutedText"
          isCentered
          fitLineCount={1}
        >
          {`Row ${rowIndex + 1} of ${terms.length}`}
        </Text>
        <View style={styles.stepper}>
          <Button
            label="Previous number"
            icon="chevron-up"
            variant="tinted"
            isIconOnly
            isDisabled={rowIndex === 0}
            onPress={() => setRowIndex(rowIndex - 1)}
          />
          <Button
            label="Next number"
            icon="chevron-down"
            variant="tinted"
            isIconOnly
            isDisabled={rowIndex === terms.length - 1}
            onPress={() => setRowIndex(rowIndex + 1)}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row' },
  mirrored: { flexDirection: 'row-reverse' },
  // The rows are positioned absolutely, so they scroll instead of growing the card.
  viewport: { flex: 1 },
  rows: { flexGrow: 1, justifyContent: 'center' },
  row: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  side: { gap: SPACING.xs },
  accessories: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  stepper: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
});
