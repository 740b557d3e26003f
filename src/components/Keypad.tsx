import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { OPERATION_SYMBOLS } from '../domain/problems/formatProblem';
import type { TypedKey } from '../domain/problems/typedProblem';
import { OPERATIONS } from '../domain/problems/types';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_ROWS: TypedKey[][] = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  ['clear', 0, 'backspace'],
];

const KEY_LABELS = {
  add: 'Plus',
  sub: 'Minus',
  mul: 'Times',
  div: 'Divided by',
  clear: 'Clear',
  backspace: 'Delete',
};

type KeyProps = { keyValue: TypedKey; onKeyPress: (key: TypedKey) => void };

function Key({ keyValue, onKeyPress }: KeyProps) {
  const { colors, accents, shadows } = useTheme();

  function getAppearance() {
    if (typeof keyValue === 'number') {
      const face = <Text preset="heading">{keyValue}</Text>;
      return { face, backgroundColor: colors.card };
    }
    if (keyValue === 'clear') {
      const face = (
        <Text preset="button" color="errorText" fitLineCount={1}>
          {KEY_LABELS.clear}
        </Text>
      );
      return { face, backgroundColor: accents.red.tint };
    }
    if (keyValue === 'backspace') {
      const face = <Icon name="backspace-outline" color={colors.text} />;
      return { face, backgroundColor: colors.track };
    }
    const face = (
      <Text preset="heading" color="primaryText">
        {OPERATION_SYMBOLS[keyValue]}
      </Text>
    );
    return { face, backgroundColor: colors.primaryTint };
  }

  const { face, backgroundColor } = getAppearance();
  return (
    <Touchable
      label={
        typeof keyValue === 'number' ? String(keyValue) : KEY_LABELS[keyValue]
      }
      onPress={() => onKeyPress(keyValue)}
      style={[styles.key, { backgroundColor, boxShadow: shadows.card }]}
    >
      {face}
    </Touchable>
  );
}

type KeypadProps = {
  hasOperators?: boolean;
  onKeyPress: (key: TypedKey) => void;
};

/** Fills its parent. */
export const Keypad = memo(function KeypadView({
  hasOperators = false,
  onKeyPress,
}: KeypadProps) {
  const gapStyle = { gap: useLayout().spacing };
  const operators = hasOperators ? OPERATIONS : [];
  return (
    <View style={[styles.keypad, gapStyle]}>
      {DIGIT_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, gapStyle]}>
          {[...row, ...operators.slice(rowIndex, rowIndex + 1)].map(key => (
            <Key key={key} keyValue={key} onKeyPress={onKeyPress} />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.key,
  },
});
