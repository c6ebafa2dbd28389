import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak `text` when it changes. iOS has no live regions. */
export function useAnnouncement(text: string): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current && text !== '') {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousText.current = text;
  }, [text]);
}
