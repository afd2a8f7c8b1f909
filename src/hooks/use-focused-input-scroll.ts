import { useRef } from 'react';
import type { FocusEvent, ScrollViewProps } from 'react-native';

// Clears the field's error message, and the bottom inset that Screen leaves under the keyboard.
const INPUT_MARGIN = 64;

/**
 * Returns the props of a ScrollView or FlatList that the keyboard shrinks. iOS scrolls to an input
 * only when it gains focus, which is before the keyboard has reduced the viewport.
 */
export function useFocusedInputScroll(scrollToOffset: (offset: number) => void) {
  const focusRef = useRef<Pick<FocusEvent, 'target' | 'currentTarget'> | null>(null);
  const offsetRef = useRef(0);

  function revealFocusedInput(viewportHeight: number): void {
    const focus = focusRef.current;
    focus?.target.measureLayout(focus.currentTarget, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + INPUT_MARGIN - viewportHeight);
      if (offset > offsetRef.current) scrollToOffset(offset);
    });
  }

  return {
    onFocus: ({ target, currentTarget }) => (focusRef.current = { target, currentTarget }),
    onBlur: () => (focusRef.current = null),
    onScroll: ({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => revealFocusedInput(nativeEvent.layout.height),
    scrollEventThrottle: 16,
  } satisfies ScrollViewProps;
}
