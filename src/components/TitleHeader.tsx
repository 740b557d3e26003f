import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { BackButton } from './BackButton';
import { Text } from './Text';

/** Back and the title of a stacked screen. */
export function TitleHeader({ title }: { title: string }) {
  return (
    <View style={styles.row}>
      <BackButton />
      <Text preset="heading" role="heading" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
});
