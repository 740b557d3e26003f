import { useContext, useLayoutEffect } from 'react';
import { Modal } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { CenteredScrollView } from './CenteredScrollView';
import { Entrance } from './Entrance';
import { MessageCard, type MessageCardProps } from './MessageCard';
import { PressDebounce } from './PressDebounce';
import { ToastHost } from './ToastHost';
import { BlockTouchesContext } from './TouchBlocker';

type DialogProps = MessageCardProps & {
  /** Called for Android's Back. */
  onDismiss: () => void;
};

/** Visible for as long as it is mounted. */
export function Dialog({ onDismiss, ...cardProps }: DialogProps) {
  const { colors } = useTheme();
  const blockTouches = useContext(BlockTouchesContext);

  // The second half of a double tap on a button would reach the screen below.
  useLayoutEffect(() => () => blockTouches(), [blockTouches]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <CenteredScrollView backgroundColor={colors.scrim}>
        <Entrance>
          <PressDebounce isDebouncedOnMount>
            <MessageCard {...cardProps} />
          </PressDebounce>
        </Entrance>
      </CenteredScrollView>
      {/* A Modal is a separate window, above the app's own toast host. */}
      <ToastHost />
    </Modal>
  );
}
