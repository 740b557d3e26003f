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
      style={rowStyle}
    >
      {title}
      <Text preset="title" color="primaryText">
        {props.value}
      </Text>
    </View>
  ) : (
    <Touchable label={props.label} onPress={props.onPress} style={rowStyle}>
      {title}
      <Icon name="chevron-right" color={colors.primaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.gap,
    minHeight: 46,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.control,
  },
  label: { flexGrow: 1, maxWidth: '80%' },
});
