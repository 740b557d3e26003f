import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';

type PausedMessageProps = { message: string; isOnStage?: boolean };

export function PausedMessage({ message, isOnStage }: PausedMessageProps) {
  return (
    <View style={styles.container}>
      <Text preset="heading" color={isOnStage ? 'onStage' : 'text'}>
        Paused
      </Text>
      <Text
        preset="bodySmall"
        color={isOnStage ? 'onStageMuted' : 'mutedText'}
        isCentered
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
