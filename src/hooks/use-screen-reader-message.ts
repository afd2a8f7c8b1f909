import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new non-empty message to screen readers, unless its screen is not focused. */
export function useScreenReaderMessage(message: string | null | undefined): void {
  // Undefined outside a screen, where useIsFocused would throw.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
