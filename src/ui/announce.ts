import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** At a lower priority, VoiceOver drops it when a timer opens or closes at the same moment. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: 'high' });
}

/** A phone's screen reader does not speak the alert and status roles by itself, as a browser's does. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
