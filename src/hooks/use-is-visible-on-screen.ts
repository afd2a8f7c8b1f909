import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/**
 * Returns `isVisible` while the caller's screen is focused, and false otherwise. Unlike useIsFocused
 * it works outside a screen, and causes no render while `isVisible` is false.
 */
export function useIsVisibleOnScreen(isVisible: boolean): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => isVisible && navigation?.isFocused() !== false);
}
