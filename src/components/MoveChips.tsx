import { StyleSheet, View } from 'react-native';
import { describeMove } from '../content/explanations/describeMove';
import { type BeadMove, getMoveDirection } from '../domain/abacus/beadMove';
import { countSimultaneousMoves } from '../domain/solver/simultaneousMoves';
import { useLayout } from '../hooks/useLayout';
import { Chip } from './Chip';

type MoveChipsProps = {
  moves: readonly BeadMove[];
  /** The index of the move to make now; `moves.length` once all are made. */
  moveIndex: number;
  /** The column that the amounts count from. */
  unitColumnIndex?: number;
};

/**
 * The direction, amount and finger of the current move and of those near it.
 * Where room is short, only the current move names its finger.
 */
export function MoveChips({
  moves,
  moveIndex,
  unitColumnIndex,
}: MoveChipsProps) {
  const { isCompact } = useLayout();
  const visibleCount = isCompact ? 2 : 3;
  const areAllFingersLabelled = !isCompact && moves.length <= 2;
  const firstIndex = Math.max(
    0,
    Math.min(moveIndex, moves.length - visibleCount),
  );
  const endIndex = moveIndex + countSimultaneousMoves(moves, moveIndex);

  return (
    <View style={styles.row}>
      {moves
        .slice(firstIndex, firstIndex + visibleCount)
        .map((move, offset) => {
          const index = firstIndex + offset;
          const description = describeMove(move, unitColumnIndex);
          const isCurrent = index >= moveIndex && index < endIndex;
          return (
            <Chip
              key={index}
              text={
                isCurrent || areAllFingersLabelled
                  ? description.label
                  : description.shortLabel
              }
              label={description.spokenLabel}
              icon={
                index < moveIndex ? 'check' : `arrow-${getMoveDirection(move)}`
              }
              tone={isCurrent ? 'primary' : 'tinted'}
            />
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
