import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader does not speak the alert and status roles by itself, as a browser's does. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
