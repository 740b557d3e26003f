import { useGoBack } from '../hooks/useGoBack';
import { IconButton } from './IconButton';
import { PressDebounce } from './PressDebounce';

type BackButtonProps = {
  /** 'close' is for leaving a task, such as a session or a lesson. */
  kind?: 'back' | 'close';
  isInverse?: boolean;
};

export function BackButton({ kind = 'back', isInverse }: BackButtonProps) {
  const goBack = useGoBack();
  return (
    <PressDebounce>
      <IconButton
        icon={kind === 'back' ? 'arrow-left' : 'close'}
        label={kind === 'back' ? 'Back' : 'Close'}
        isInverse={isInverse}
        onPress={goBack}
      />
    </PressDebounce>
  );
}
