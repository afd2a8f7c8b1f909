import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const SCROLL_RETRY_DELAY_MS = 100;
// Near the top, so that the first field stays visible when a row is taller than the list.
const ROW_VIEW_POSITION = 0.2;

interface ScrollTargets {
  /** -1 when no row is edited. */
  readonly editedIndex: number;
  /** -1 when no row is highlighted. */
  readonly highlightedIndex: number;
}

/**
 * Keeps the edited row, or the focused composer at the list's end, in view as the keyboard opens and
 * rows are added or moved. Scrolls once to the highlighted row.
 */
export function useItemListScroll<Item>({ editedIndex, highlightedIndex }: ScrollTargets) {
  const listRef = useRef<FlatList<Item>>(null);
  const [isComposerFocused, setComposerFocused] = useState(false);
  const [listHeight, setListHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [failedScrollCount, setFailedScrollCount] = useState(0);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scrollToRow = useEffectEvent((index: number) => {
    if (index >= 0 && listHeight > 0)
      listRef.current?.scrollToIndex({ index, viewPosition: ROW_VIEW_POSITION });
  });
  const scrollToHighlight = useEffectEvent(() => scrollToRow(highlightedIndex));
  const isLaidOut = listHeight > 0;

  useEffect(() => scrollToHighlight(), [isLaidOut, failedScrollCount]);
  useEffect(() => scrollToRow(editedIndex), [editedIndex, listHeight, failedScrollCount]);
  useEffect(() => {
    if (isComposerFocused) listRef.current?.scrollToOffset({ offset: contentHeight });
  }, [isComposerFocused, listHeight, contentHeight]);
  useEffect(() => () => clearTimeout(retryTimerRef.current), []);

  const scrollProps = {
    onLayout: (event) => setListHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
    // The row has not been measured yet; scrolling towards it renders it.
    onScrollToIndexFailed({ index, averageItemLength }) {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      retryTimerRef.current = setTimeout(
        () => setFailedScrollCount((count) => count + 1),
        SCROLL_RETRY_DELAY_MS,
      );
    },
  } satisfies Partial<FlatListProps<Item>>;

  return { listRef, scrollProps, setComposerFocused };
}
