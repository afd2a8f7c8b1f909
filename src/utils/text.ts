const LINE_BREAKS = /[\r\n]+/g;
// The soft hyphen, the zero-width space, directional marks and the byte order mark.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const FULL_WIDTH_CHARACTERS = /[０-９＠]/g;

/** Counts code points, as the server does for every length limit. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Replaces each run of line breaks with one space. */
export function joinLines(text: string): string {
  return text.replace(LINE_BREAKS, ' ');
}

/** Keeps U+200C and U+200D, which are significant in Persian and Indic words and in emoji. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Converts the full-width digits and at sign of East Asian keyboards to ASCII. */
export function convertFullWidthCharacters(text: string): string {
  return text.replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'));
}

/** Orders by UTF-16 code unit, so the result does not depend on the device's locale. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
