import { findWebLinks, splitLinks } from '@/utils/split-links';

const SAFE_LINK =
  /^https:\/\/(?:[\w-]+\.){0,2}safelinks\.protection\.(?:outlook\.com|office365\.us)\/[^?]*\?(?:[^#]*?&)?url=([^&#]+)/i;
const GOOGLE_REDIRECT = /^https?:\/\/(?:www\.)?google\.com\/url\?(?:[^#]*?&)?(?:q|url)=([^&#]+)/i;
const JOIN_LINK_SOURCES = [
  String.raw`teams\.(?:microsoft\.(?:com|us)|live\.com|cloud\.microsoft)/(?:l/meetup-join|meet)/`,
  String.raw`meet\.google\.com/(?:[a-z]{3}-[a-z]{4}-[a-z]{3}|lookup/)`,
  String.raw`zoom(?:gov)?\.(?:us|com)/(?:j|w|s|my|wc)/`,
  String.raw`webex\.com/(?:[\w-]+/[je]\.php|meet/|join/|wbxmjs/joinservice/)`,
  String.raw`(?:meet\.jit\.si|whereby\.com|meet\.goto\.com|gotomeeting\.com/join|facetime\.apple\.com)/.`,
];
const JOIN_LINK = new RegExp(
  `^https?://(?:[\\w-]+\\.){0,3}(?:${JOIN_LINK_SOURCES.join('|')})`,
  'i',
);

/** Replaces each web link in `text` with the result of `getReplacement`, unless that is its URL. */
export function replaceWebLinks(text: string, getReplacement: (url: string) => string): string {
  return splitLinks(text)
    .map((segment) => {
      if (segment.kind !== 'web') return segment.text;
      const replacement = getReplacement(segment.url);
      return replacement === segment.url ? segment.text : replacement;
    })
    .join('');
}

/** Replaces each Safe Links or Google redirect URL in `text` with its target. */
export function unwrapLinks(text: string): string {
  return replaceWebLinks(text, unwrapLink);
}

/** Removes each wrapper with one decoding, which preserves the target's own percent-encoding. */
export function unwrapLink(url: string): string {
  // An invitation from Google Calendar to an Outlook mailbox has both wrappers, in this order.
  return extractTarget(extractTarget(url, SAFE_LINK), GOOGLE_REDIRECT);
}

export function isJoinLink(url: string): boolean {
  return JOIN_LINK.test(url);
}

/** Returns the first link that joins a video call, searching `texts` in order. */
export function findVideoLink(texts: readonly string[]): string | null {
  return texts.flatMap(findWebLinks).find(isJoinLink) ?? null;
}

function extractTarget(url: string, wrapperPattern: RegExp): string {
  try {
    const target = decodeURIComponent(wrapperPattern.exec(url)?.[1] ?? '');
    return /^https?:\/\//i.test(target) ? target.replaceAll(' ', '%20') : url;
  } catch {
    // A truncated URL can end inside a percent-encoded sequence, which throws URIError.
    return url;
  }
}
