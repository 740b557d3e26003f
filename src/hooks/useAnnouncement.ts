import { useEffect } from 'react';
import { stripEmphasis } from '../components/RichText';
import { useServices } from './useServices';

/** Announces `message` to the screen reader on mount and after each change. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) {
      screenReader.announceMessage(stripEmphasis(message));
    }
  }, [screenReader, message]);
}
