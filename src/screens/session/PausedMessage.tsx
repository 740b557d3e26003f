import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';

type PausedMessageProps = { message: string; isInverse?: boolean };

export function PausedMessage({ message, isInverse }: PausedMessageProps) {
  return (
    <View style={styles.container}>
      <Text preset="heading" color={isInverse ? 'onInverse' : 'text'}>
        Paused
      </Text>
      <Text
        preset="bodySmall"
        color={isInverse ? 'onInverseMuted' : 'mutedText'}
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
