import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme/tokens';
import { LINE_HEIGHT_RATIO } from '../theme/typography';
import { Card } from './Card';
import { useDisplayWidth } from './KeypadLayout';
import { fitFontSize, Numeral } from './Numeral';
import { Text } from './Text';

const CARET_WIDTH = 5;
/** Text that would be smaller than this wraps onto further lines. */
const MIN_FONT_SIZE = 20;

type TypedDisplayProps = {
  label: string;
  text: string;
  /** One small line without `label`, to leave room for a message. */
  isCondensed?: boolean;
};

/** What has been typed on a `Keypad`, with a caret. */
export function TypedDisplay({
  label,
  text,
  isCondensed = false,
}: TypedDisplayProps) {
  const { colors } = useTheme();
  const { isCompact, scale } = useLayout();
  const fullSize = (isCompact ? 48 : 64) * scale;
  const maxSize = isCondensed ? fullSize / 2 : fullSize;
  const textWidth = useDisplayWidth() - CARET_WIDTH - SPACING.xs;
  const size = Math.max(fitFontSize(text, textWidth, maxSize), MIN_FONT_SIZE);

  return (
    <Card>
      {!isCondensed && (
        <Text preset="label" color="mutedText" isCentered>
          {label}
        </Text>
      )}
      <View style={[styles.line, { minHeight: maxSize * LINE_HEIGHT_RATIO }]}>
        <Numeral
          testID="typed-text"
          size={size}
          numberOfLines={0}
          style={styles.text}
        >
          {text}
        </Numeral>
        <View
          style={[
            styles.caret,
            { height: size, backgroundColor: colors.primary },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
  caret: { width: CARET_WIDTH, borderRadius: RADIUS.pill },
});
