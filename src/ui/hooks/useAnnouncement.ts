import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say the text whenever it changes. Phones pass over `role="alert"` and `role="status"`,
 * and iOS over `aria-live`, so give the view one of those roles for the browser and call this for them.
 */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
