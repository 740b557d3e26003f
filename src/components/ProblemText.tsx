import { Text as NativeText, StyleSheet } from 'react-native';
import { formatNumber } from '../domain/formatNumber';
import { formatProblem, listTerms } from '../domain/problems/formatProblem';
import type { Problem } from '../domain/problems/types';
import type { OperandDigit } from '../domain/solver/types';
import { useTheme } from '../hooks/useTheme';
import type { ColorRole } from '../theme/palettes';
import { fitFontSize, Numeral } from './Numeral';

/** A longer problem takes several lines, for which an abacus screen has no room. */
export const MAX_INLINE_OPERAND_COUNT = 3;

/** A problem that would be smaller than this wraps onto further lines. */
const MIN_FONT_SIZE = 18;

type ProblemTextProps = {
  problem: Problem;
  maxWidth: number;
  maxSize: number;
  /** The digits to color and underline. */
  markedDigits?: readonly OperandDigit[];
  color?: ColorRole;
  testID?: string;
};

export function ProblemText({
  problem,
  maxWidth,
  maxSize,
  markedDigits = [],
  color,
  testID,
}: ProblemTextProps) {
  const { colors } = useTheme();
  const fittedSize = fitFontSize(formatProblem(problem), maxWidth, maxSize);
  const markStyle = [styles.mark, { color: colors.primaryText }];

  function renderOperand(magnitude: number, operandIndex: number) {
    const text = formatNumber(magnitude);
    return [...text].map((character, offset) => {
      const digitIndex = text.slice(offset + 1).replace(/,/g, '').length;
      const isMarked =
        character !== ',' &&
        markedDigits.some(
          mark =>
            mark.operandIndex === operandIndex &&
            mark.digitIndex === digitIndex,
        );
      return isMarked ? (
        <NativeText key={offset} testID="marked-digit" style={markStyle}>
          {character}
        </NativeText>
      ) : (
        character
      );
    });
  }

  return (
    <Numeral
      testID={testID}
      size={Math.max(fittedSize, MIN_FONT_SIZE)}
      numberOfLines={fittedSize < MIN_FONT_SIZE ? 0 : 1}
      color={color}
    >
      {listTerms(problem).map(({ symbol, magnitude }, operandIndex) => [
        symbol && ` ${symbol} `,
        renderOperand(magnitude, operandIndex),
      ])}
    </Numeral>
  );
}

const styles = StyleSheet.create({
  mark: { textDecorationLine: 'underline' },
});
