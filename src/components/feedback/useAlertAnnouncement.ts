import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Announces `message` with VoiceOver when it changes, because iOS ignores `aria-live`. */
export function useAlertAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
