/**
 * A FlatList's `windowSize`: two viewports on either side of the visible one. With the default of 21,
 * a change of filter renders, and leaving the list unmounts, up to 21 viewports of rows at once.
 */
export const LIST_WINDOW_SIZE = 5;
