// Reserved by common file systems, or rejected by java.net.URI, which parses file URIs on Android.
const UNSAFE_CHARACTERS = /[\p{Cc}/\\:*?"<>|^`{}]+/gu;
const EXTENSION = /\.[a-z0-9]{1,10}$/i;
const LEADING_DOTS_AND_SPACES = /^[.\s]+/;
const FALLBACK_STEM = 'Minutebook';
// A file name has at most 255 bytes, and a code point takes up to 4 in UTF-8.
const MAX_STEM_CODE_POINTS = 60;

/** Converts any text to one valid path segment, keeping its script and its extension. */
export function sanitizeFileName(fileName: string): string {
  const extension = EXTENSION.exec(fileName)?.[0] ?? '';
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(UNSAFE_CHARACTERS, ' ')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/\s+/g, ' ')
    .replace(LEADING_DOTS_AND_SPACES, '');
  const shortenedStem = [...stem].slice(0, MAX_STEM_CODE_POINTS).join('').trimEnd();
  return (shortenedStem || FALLBACK_STEM) + extension;
}
