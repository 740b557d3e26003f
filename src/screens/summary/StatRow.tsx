import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../theme/tokens';

type StatRowProps = { icon: IconName; label: string } & (
  | { value: string }
  | { onPress: () => void }
);

/** A figure of the Summary, or a link in the same style. */
export function StatRow(props: StatRowProps) {
  const { colors } = useTheme();
  const rowStyle = [styles.row, { backgroundColor: colors.inset }];
  const title = (
    <>
      <Icon name={props.icon} color={colors.primaryText} />
      <Text preset="strong" style={styles.label}>
        {props.label}
      </Text>
    </>
  );

  return 'value' in props ? (
    <View
      accessible
      aria-label={`${props.label}: ${props.value}`}
      style={[rowStyle, styles.wrapping]}
    >
      {title}
      <Text preset="title" color="primaryText" style={styles.trailing}>
        {props.value}
      </Text>
    </View>
  ) : (
    <Touchable label={props.label} onPress={props.onPress} style={rowStyle}>
      {title}
      <View style={styles.trailing}>
        <Icon name="chevron-right" color={colors.primaryText} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.gap,
    minHeight: 46,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.control,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  label: { flexGrow: 1, flexShrink: 1, maxWidth: '80%' },
  trailing: { marginLeft: 'auto' },
});
