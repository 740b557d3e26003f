import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitFontSize, Numeral } from '../../../components/Numeral';
import { formatNumber } from '../../../domain/formatNumber';
import { listTerms } from '../../../domain/problems/formatProblem';
import type { Problem } from '../../../domain/problems/types';
import { type Cue, listFlashCues } from '../../../domain/sessions/timeline';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { useTheme } from '../../../hooks/useTheme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { CountdownBeat } from '../CountdownBeat';
import { useTimeline } from '../useTimeline';
import { FlashedBeads } from './FlashedBeads';

const MAX_PHONE_FONT_SIZE = 140;
const MAX_TABLET_FONT_SIZE = 300;

/** An added operand has no sign; every other operand after the first has one. */
function listFlashTexts(problem: Problem): string[] {
  return listTerms(problem).map(
    ({ symbol, magnitude }) =>
      `${symbol === '+' ? '' : symbol}${formatNumber(magnitude)}`,
  );
}

function countShownOperands(cue: Cue | undefined): number {
  switch (cue?.kind) {
    case 'operand':
      return cue.operandIndex + 1;
    case 'blank':
      return cue.shownCount;
    default:
      return 0;
  }
}

type FlashSequenceProps = {
  problem: Problem;
  displayTimeMs: number;
  onFinish: () => void;
};

/** Plays the countdown, then each operand; a single operand appears as beads. */
export function FlashSequence({
  problem,
  displayTimeMs,
  onFinish,
}: FlashSequenceProps) {
  const { colors } = useTheme();
  const { width, height, isTablet } = useLayout();
  const texts = useMemo(() => listFlashTexts(problem), [problem]);
  const cues = useMemo(
    () => listFlashCues(texts.length, displayTimeMs),
    [texts, displayTimeMs],
  );
  const cue = useTimeline(cues, onFinish);
  const isBeadPattern = texts.length === 1;
  const text =
    cue?.kind === 'operand' && !isBeadPattern && texts[cue.operandIndex];
  const maxWidth = width - 2 * SPACING.gutter;
  const maxSize = isTablet ? MAX_TABLET_FONT_SIZE : MAX_PHONE_FONT_SIZE;
  const size = Math.min(
    ...texts.map(candidate => fitFontSize(candidate, maxWidth, maxSize)),
  );
  useAnnouncement(text || null);

  return (
    <>
      <View style={styles.display}>
        {isBeadPattern && (
          <FlashedBeads
            value={problem.answer}
            maxWidth={maxWidth * 0.85}
            maxHeight={Math.min(height - 130, height * 0.7, maxSize * 2.6)}
            isVisible={cue?.kind === 'operand'}
          />
        )}
        {cue?.kind === 'countdown' && (
          <CountdownBeat beat={cue.beat} isInverse />
        )}
        {text && (
          <Numeral testID="flash-number" size={size} color="onInverse">
            {text}
          </Numeral>
        )}
      </View>
      <View style={[styles.dots, { marginBottom: height * 0.06 }]}>
        {!isBeadPattern &&
          texts.map((_, operandIndex) => {
            const isShown = operandIndex < countShownOperands(cue);
            const color = isShown ? colors.highlight : colors.inverseTint;
            return (
              <View
                key={operandIndex}
                style={[styles.dot, { backgroundColor: color }]}
              />
            );
          })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  dot: { width: 11, height: 11, borderRadius: RADIUS.pill },
});
