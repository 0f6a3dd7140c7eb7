import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';

/** A browser ignores `announceForAccessibility`, and reads changes inside a live region instead. */
export const LIVE_REGION: ViewProps = Platform.OS === 'web' ? { 'aria-live': 'polite' } : {};

/** Speaks the text each time it changes. Spread the result on the view that shows it. */
export function useAnnounced(text: string | undefined): ViewProps {
  const spoken = useRef(text);
  useEffect(() => {
    if (text && text !== spoken.current) AccessibilityInfo.announceForAccessibility(text);
    spoken.current = text;
  }, [text]);
  return LIVE_REGION;
}
