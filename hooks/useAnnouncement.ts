import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// A focus change interrupts speech, and a message often appears just as a modal closes or a row is deleted.
const ANNOUNCEMENT_DELAY_MS = 600;

/** Has a screen reader speak `message` each time that it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
