import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { stripEmphasis } from '../components/RichText';

/** Announces `message` to the screen reader on mount and after each change. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(stripEmphasis(message));
    }
  }, [message]);
}
