import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Makes screen readers speak `text` on mount and whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
