import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export type LeaveRequest = { confirm: () => void; cancel: () => void };

/** Intercepts Close and Android's Back while `isEnabled`, until the user decides. */
export function useLeaveGuard(isEnabled: boolean): LeaveRequest | null {
  const navigation = useStackNavigation();
  const [action, setAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setAction(data.action));

  return (
    action && {
      confirm() {
        setAction(null);
        // A repeated action would also close the screen below.
        if (navigation.isFocused()) {
          navigation.dispatch(action);
        }
      },
      cancel: () => setAction(null),
    }
  );
}
