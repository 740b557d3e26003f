import { StyleSheet, View } from 'react-native';
import { Numeral, TABULAR_WIDTH_EM } from '../../components/Numeral';
import { formatNumber } from '../../domain/formatNumber';
import type { Term } from '../../domain/problems/formatProblem';
import type { ColorRole } from '../../theme/palettes';

/** The width of a sign and the space after it, in characters. */
const SIGN_WIDTH = 1.6;

export function getRowWidthEm(terms: Term[]): number {
  const maxMagnitude = Math.max(...terms.map(({ magnitude }) => magnitude));
  return (formatNumber(maxMagnitude).length + SIGN_WIDTH) * TABULAR_WIDTH_EM;
}

type TermRowProps = {
  term: Term;
  /** All terms of the problem; the widest sets the width of every row. */
  terms: Term[];
  size: number;
  color?: ColorRole;
};

/** One row of a stacked problem: the sign at the left, the digits aligned right. */
export function TermRow({ term, terms, size, color }: TermRowProps) {
  const minWidth = getRowWidthEm(terms) * size;
  return (
    <View style={[styles.row, { minWidth }]}>
      <Numeral size={size} color={color}>
        {term.symbol}
      </Numeral>
      <Numeral size={size} color={color}>
        {formatNumber(term.magnitude)}
      </Numeral>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
