/**
 * A FlatList's `windowSize`: one viewport on either side of the visible one. With the default of 21,
 * an edit updates, and leaving the list unmounts, up to 21 viewports of rows at once.
 * A list's `initialNumToRender` is the number of its rows that fit on a 390 × 844 screen.
 */
export const LIST_WINDOW_SIZE = 3;
