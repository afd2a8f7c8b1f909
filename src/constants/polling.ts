/** For a screen whose data other participants can change. */
export const POLL_INTERVAL_MS = 15_000;
/** For the Notes segment, where several participants write at once. */
export const NOTES_POLL_INTERVAL_MS = 2000;
/** For a list of deliveries while the server is sending. */
export const DELIVERY_POLL_INTERVAL_MS = 1000;
