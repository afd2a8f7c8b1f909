import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

export const DRAG_DELAY_MS = 150;
// Activating the pan cancels presses, so it must follow the handle's long press.
const PAN_DELAY_MS = DRAG_DELAY_MS + 30;
const HANDLE_COLUMN_WIDTH = 72;

/** ReorderableList props that leave scrolling, pull-to-refresh and swipe-back working. */
export function useDragGesture() {
  const [isDragging, setIsDragging] = useState(false);
  const dragProps = useMemo(
    () => ({
      panGesture: Gesture.Pan()
        .hitSlop({ right: 0, width: HANDLE_COLUMN_WIDTH })
        .activateAfterLongPress(PAN_DELAY_MS),
      onDragStart: () => {
        'worklet';
        scheduleOnRN(setIsDragging, true);
      },
      onDragEnd: () => {
        'worklet';
        scheduleOnRN(setIsDragging, false);
      },
    }),
    [],
  );
  return { dragProps, isDragging };
}
