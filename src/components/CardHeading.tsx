import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

type CardHeadingProps = {
  title: string;
  detail?: string;
  preset?: 'label' | 'title' | 'strong';
};

/** A title at the left and a muted detail at the right. */
export function CardHeading({
  title,
  detail,
  preset = 'title',
}: CardHeadingProps) {
  return (
    <View style={styles.row}>
      <Text
        preset={preset}
        color={preset === 'label' ? 'mutedText' : 'text'}
        style={styles.text}
      >
        {title}
      </Text>
      {detail && (
        <Text preset="caption" color="mutedText" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
