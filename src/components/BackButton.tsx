import { useStackNavigation } from '../hooks/useStackNavigation';
import { IconButton } from './IconButton';

type BackButtonProps = {
  /** 'close' is for leaving a task, such as a session or a lesson. */
  kind?: 'back' | 'close';
  isOnStage?: boolean;
};

export function BackButton({ kind = 'back', isOnStage }: BackButtonProps) {
  const navigation = useStackNavigation();

  function leaveScreen() {
    // The second half of a double tap arrives while the screen is animating out.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <IconButton
      icon={kind === 'back' ? 'arrow-left' : 'close'}
      label={kind === 'back' ? 'Back' : 'Close'}
      isOnStage={isOnStage}
      onPress={leaveScreen}
    />
  );
}
