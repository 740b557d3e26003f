import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { formatNumber } from '../../domain/formatNumber';
import { RADIUS, SPACING } from '../../theme/tokens';

type ReadingChoicesProps = {
  choices: number[];
  wrongValue: number | null;
  onChoose: (value: number) => void;
};

/** The possible answers of a reading. */
export function ReadingChoices({
  choices,
  wrongValue,
  onChoose,
}: ReadingChoicesProps) {
  return (
    <View style={styles.row}>
      {choices.map(choice => (
        <Button
          key={choice}
          label={formatNumber(choice)}
          variant="tinted"
          isDisabled={choice === wrongValue}
          onPress={() => onChoose(choice)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginVertical: SPACING.xs },
  choice: { flex: 1, paddingHorizontal: 0, borderRadius: RADIUS.control },
});
