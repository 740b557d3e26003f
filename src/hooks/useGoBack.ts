import { useStackNavigation } from './useStackNavigation';

/** Returns a function that closes the screen. A repeated call closes no other. */
export function useGoBack(): () => void {
  const navigation = useStackNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
