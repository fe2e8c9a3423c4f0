import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` through VoiceOver, which unlike a browser ignores `role="alert"`. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
