import { useRef } from 'react';
import type { FlatList } from 'react-native';

/** After `requestScroll`, the list scrolls to its end as soon as its content has been laid out. */
export function useScrollToNewRow<Item>() {
  const listRef = useRef<FlatList<Item>>(null);
  const isRequestedRef = useRef(false);

  function requestScroll(): void {
    isRequestedRef.current = true;
  }

  function handleContentSizeChange(_width: number, height: number): void {
    if (!isRequestedRef.current) return;
    isRequestedRef.current = false;
    listRef.current?.scrollToOffset({ offset: height });
  }

  return { listRef, handleContentSizeChange, requestScroll };
}
