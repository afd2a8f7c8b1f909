import LinkifyIt from 'linkify-it';

export type TextSegment =
  | { readonly kind: 'plain'; readonly text: string }
  | { readonly kind: 'web' | 'email'; readonly text: string; readonly url: string };

// Disabling these two schemas leaves http:, https: and mailto: as the only targets.
const linkDetector = new LinkifyIt().add('ftp:', null).add('//', null);
// Common top-level domains that are missing from linkify-it's default list.
linkDetector.tlds(['app', 'church', 'club', 'dev', 'example', 'online', 'school'], true);

/** Splits `text` into consecutive segments whose texts concatenate to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of linkDetector.match(text) ?? []) {
    segments.push(
      { kind: 'plain', text: text.slice(offset, match.index) },
      {
        kind: match.schema === 'mailto:' ? 'email' : 'web',
        text: match.raw,
        url: match.schema === '' ? `https://${match.raw}` : match.url,
      },
    );
    offset = match.lastIndex;
  }
  segments.push({ kind: 'plain', text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}

export function findWebLinks(text: string): string[] {
  return splitLinks(text).flatMap((segment) => (segment.kind === 'web' ? segment.url : []));
}
