import { Component, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { Button } from './Button';
import { CenteredScrollView } from './CenteredScrollView';
import { MessageCard } from './MessageCard';

function ErrorScreen({ onRecover }: { onRecover: () => void }) {
  const { colors } = useTheme();
  return (
    <CenteredScrollView backgroundColor={colors.header}>
      <StatusBar barStyle="light-content" />
      <MessageCard
        icon="abacus"
        accent="amber"
        title="Something went wrong"
        message="Pachi dropped its beads. Your lessons, badges and scores are safe."
      >
        <Button label="Back to Home" onPress={onRecover} />
      </MessageCard>
    </CenteredScrollView>
  );
}

/** Replaces `children` after a render error, and remounts them on request. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <ErrorScreen onRecover={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
