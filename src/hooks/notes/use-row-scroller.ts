import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const ROW_MARGIN = 8;
const VIEW_POSITIONS = { top: 0, center: 0.4, nearest: 1 };

export interface ScrollTarget {
  readonly key: string;
  /** 'nearest' scrolls as little as possible, and not at all when the row is visible. */
  readonly alignment: keyof typeof VIEW_POSITIONS;
}

/** Returns the row's edges relative to the top of the viewport. */
function measureRow<Row>(list: FlashListRef<Row>, index: number) {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const top = y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return { top, bottom: top + height };
}

function scrollIntoView<Row>(list: FlashListRef<Row>, index: number, viewportHeight: number) {
  const { top, bottom } = measureRow(list, index);
  if (top < -viewportHeight || top > 2 * viewportHeight) {
    // The positions of distant rows are estimates, which scrollToIndex corrects on the way.
    void list.scrollToIndex({ index, viewPosition: VIEW_POSITIONS.nearest });
    return;
  }
  const distance = top < 0 ? top : Math.min(top, Math.max(0, bottom + ROW_MARGIN - viewportHeight));
  if (distance === 0) return;
  list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + distance, animated: false });
}

function findRowIndex<Row extends { key: string }>(list: FlashListRef<Row> | null, key: string) {
  return list?.props.data?.findIndex((row) => row.key === key) ?? -1;
}

/** Scrolls a FlashList to a row by key, as soon as that row exists and has been laid out. */
export function useRowScroller<Row extends { key: string }>(initialTarget: ScrollTarget | null) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const targetRef = useRef(initialTarget);
  const viewportHeightRef = useRef<number | null>(null);

  const scrollToTarget = useCallback(() => {
    const list = listRef.current;
    const target = targetRef.current;
    const index = target ? findRowIndex(list, target.key) : -1;
    if (!list || !target || index < 0) return;
    targetRef.current = null;
    if (target.alignment !== 'nearest') {
      const viewPosition = VIEW_POSITIONS[target.alignment];
      void list.scrollToIndex({ index, viewPosition, viewOffset: -ROW_MARGIN });
      return;
    }
    scrollIntoView(list, index, viewportHeightRef.current ?? list.getWindowSize().height);
  }, []);

  const scrollToRow = useCallback(
    (target: ScrollTarget) => {
      targetRef.current = target;
      // The list's next commit scrolls within the same frame. This repeat covers a list that does
      // not render, and a native scroll view that had not grown yet.
      requestAnimationFrame(() => {
        targetRef.current ??= target;
        scrollToTarget();
      });
    },
    [scrollToTarget],
  );

  /** Keeps the row with `anchorKey` in view when the keyboard or the composer would cover it. */
  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent, anchorKey: string): void {
    const list = listRef.current;
    const previousHeight = viewportHeightRef.current ?? 0;
    const { height } = nativeEvent.layout;
    viewportHeightRef.current = height;
    const index = findRowIndex(list, anchorKey);
    if (!list || index < 0 || height >= previousHeight) return;
    const { top } = measureRow(list, index);
    if (top >= 0 && top < previousHeight) scrollIntoView(list, index, height);
  }

  return { listRef, scrollToRow, handleListCommit: scrollToTarget, handleViewportLayout };
}
