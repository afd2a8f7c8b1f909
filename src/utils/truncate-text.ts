const MAX_EXCERPT_LENGTH = 80;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Shortens `text` to at most `maxLength` UTF-16 units, ending it with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text
    .slice(0, maxLength - 1)
    .replace(TRAILING_HIGH_SURROGATE, '')
    .trimEnd()}…`;
}

/** Returns the start of `text`, to name a record in a confirmation. */
export function getExcerpt(text: string): string {
  return truncateText(text, MAX_EXCERPT_LENGTH);
}
