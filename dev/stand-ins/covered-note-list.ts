// The web build of the native stack hides a covered screen with `display: none`. FlashList then
// measures every row as 0 pixels high, and mounts all of them to fill its viewport.
const COVERED_SCREEN_STYLE = `
  [aria-hidden='true'][style*='display: none']:has([data-testid='note-list']) {
    display: flex !important;
    visibility: hidden;
  }`;

/** Keeps the layout of the notes list while another screen covers it, as a phone does. */
export function emulateCoveredNoteList(): void {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_STYLE;
  document.head.append(style);
}
