import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { Accent } from '../../theme/palettes';

type ModeCardProps = {
  testID: string;
  icon: IconName;
  accent: Accent;
  title: string;
  caption: string;
  onPress: () => void;
};

export function ModeCard({
  icon,
  accent,
  title,
  caption,
  ...touchableProps
}: ModeCardProps) {
  return (
    <TouchableCard
      label={title}
      accessibilityHint={caption}
      style={styles.card}
      {...touchableProps}
    >
      <IconTile icon={icon} accent={accent} />
      <View>
        <Text preset="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text preset="caption" color="mutedText">
          {caption}
        </Text>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
