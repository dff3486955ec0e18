import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `text` each time it changes. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text && text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
}
