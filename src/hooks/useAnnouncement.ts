import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { stripEmphasis } from '../components/RichText';

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(stripEmphasis(message));
}

/** Announces `message` to the screen reader on mount and after each change. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
