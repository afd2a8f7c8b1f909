import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { findInitialRange } from '@/utils/notes/initial-range';

const ROW_MARGIN = 8;
const VIEW_POSITIONS = { top: 0, center: 0.4, nearest: 1 };

export interface ScrollTarget {
  readonly key: string;
  /** 'nearest' scrolls as little as possible, and not at all when the row is visible. */
  readonly alignment: keyof typeof VIEW_POSITIONS;
}

/** Returns the row's position in the content and in the viewport, or null without such a row. */
function measureRow<Row extends { key: string }>(list: FlashListRef<Row>, key: string) {
  const index = list.props.data?.findIndex((row) => row.key === key) ?? -1;
  const layout = index < 0 ? undefined : list.getLayout(index);
  if (!layout) return null;
  const contentTop = layout.y + list.getFirstItemOffset();
  const viewportTop = contentTop - list.getAbsoluteLastScrollOffset();
  return { index, height: layout.height, contentTop, viewportTop };
}

/** Scrolls a FlashList to a row by key, as soon as that row exists and has been laid out. */
export function useRowScroller<Row extends { key: string }>(
  rows: readonly Row[],
  initialTarget: ScrollTarget | null,
) {
  // The first frame lists only these rows, and FlashList holds its position when the rest arrive.
  // Its own `initialScrollIndex` misplaces the rows of that frame.
  const [initialRange] = useState(() => findInitialRange(rows, initialTarget?.key));
  const [isListLoaded, setIsListLoaded] = useState(false);
  const listRef = useRef<FlashListRef<Row>>(null);
  const targetRef = useRef(initialRange ? null : initialTarget);
  const isJumpingRef = useRef(false);
  const viewportHeightRef = useRef<number | null>(null);

  const scrollToTarget = useCallback(function alignTarget() {
    const list = listRef.current;
    const target = targetRef.current;
    const row = list && target && measureRow(list, target.key);
    if (!list || !target || !row) return;
    const viewportHeight = viewportHeightRef.current ?? list.getWindowSize().height;
    const maxTop = Math.max(0, viewportHeight - row.height - 2 * ROW_MARGIN);
    const viewPosition = VIEW_POSITIONS[target.alignment];

    const positionRow = (viewportTop: number) =>
      list.scrollToOffset({ offset: Math.max(0, row.contentTop - viewportTop), animated: false });

    const isDistant = row.viewportTop < -viewportHeight || row.viewportTop > 2 * viewportHeight;
    if (isDistant && !isJumpingRef.current) {
      // A distant row's position is an estimate that changes as the rows around it are measured,
      // so the target is aligned again at each commit until the jump has ended.
      isJumpingRef.current = true;
      void list.scrollToIndex({ index: row.index, viewPosition }).then(() => {
        alignTarget();
        isJumpingRef.current = false;
        targetRef.current = null;
      });
      return;
    }
    if (!isJumpingRef.current) targetRef.current = null;
    if (isJumpingRef.current || target.alignment !== 'nearest') {
      positionRow(ROW_MARGIN + maxTop * viewPosition);
    } else if (row.viewportTop < 0) {
      positionRow(ROW_MARGIN);
    } else if (row.viewportTop > ROW_MARGIN + maxTop) {
      positionRow(ROW_MARGIN + maxTop);
    }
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

  // Tall rows can push the target out of the initial range's first viewport.
  // The check waits a frame, for FlashList to restore its position after the prepended rows.
  useEffect(() => {
    if (!isListLoaded || !initialRange) return undefined;
    const frameId = requestAnimationFrame(() =>
      scrollToRow({ key: initialRange.targetKey, alignment: 'nearest' }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [isListLoaded, initialRange, scrollToRow]);

  /** Keeps the row with `anchorKey` in view when the keyboard or the composer would cover it. */
  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent, anchorKey: string): void {
    const previousHeight = viewportHeightRef.current ?? 0;
    viewportHeightRef.current = nativeEvent.layout.height;
    const anchor = listRef.current && measureRow(listRef.current, anchorKey);
    const wasVisible = anchor && anchor.viewportTop >= 0 && anchor.viewportTop < previousHeight;
    if (wasVisible && nativeEvent.layout.height < previousHeight) {
      targetRef.current ??= { key: anchorKey, alignment: 'nearest' };
    }
    scrollToTarget();
  }

  function cancelScroll(): void {
    targetRef.current = null;
  }

  return {
    listRef,
    isListLoaded,
    listedRows:
      initialRange && !isListLoaded ? rows.slice(initialRange.start, initialRange.end) : rows,
    handleListLoad: () => setIsListLoaded(true),
    scrollToRow,
    cancelScroll,
    handleListCommit: scrollToTarget,
    handleViewportLayout,
  };
}
