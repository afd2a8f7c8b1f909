import type { Schemas } from '@/api/types';
import { isValidEmailAddress, normalizeEmailAddress } from '@/utils/email-address';

/** A participant, or the text of an entry that has no valid address. */
export type Entry = Schemas['Person'] | string;

const OPENING_PUNCTUATION = /^[\s<(["'‘]{1,5}/;
const CLOSING_PUNCTUATION = /[\s>)\]"'’.!?。]{1,5}$/;
const DOMAIN_WITHOUT_AT_SIGN = /^\S+\.(?:com|org|net|edu|gov|example|uk|es|fr|it|de)$/i;
const LEADING_SEPARATOR = /^(?:[-–—:=|/&]|and|et|y|e)(?: |$)/;
const TRAILING_SEPARATOR = / ?[-–—:=|<]$/;
const ENCLOSED_TEXT = /^(?:"(.*)"|['‘](.*)['’]|\(([^()]*)\))$/;
const ESCAPED_QUOTE = /["\\]"/g;
// Quoted and bracketed text is one token, so the delimiters inside it do not split.
const FIELD_TOKEN = /(?<!\\)"(?:[^"\\]|\\.){0,500}"|<[^<>]{0,300}>|\([^()@]{0,100}\)|[,;\t|]/g;

export function parseAddress(text: string): string | null {
  const address = text.trim().replace(OPENING_PUNCTUATION, '').replace(CLOSING_PUNCTUATION, '');
  return isValidEmailAddress(address) ? normalizeEmailAddress(address) : null;
}

/** Whether `text` was meant as an address, valid or not. */
export function resemblesAddress(text: string): boolean {
  return text.includes('@') || DOMAIN_WITHOUT_AT_SIGN.test(text.trim());
}

export function removeQuotes(text: string): string {
  return text.trim().replace(ENCLOSED_TEXT, '$1$2$3').replace(ESCAPED_QUOTE, '"').trim();
}

/** Returns `text` without the quotes and separators around it, or null when nothing is left. */
export function cleanName(text: string): string | null {
  const name = text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LEADING_SEPARATOR, '')
    .replace(TRAILING_SEPARATOR, '');
  // Outlook nests single quotes inside double quotes.
  return removeQuotes(removeQuotes(name)) || null;
}

/** Splits `text` at each of the `delimiters` characters that is outside quotes and brackets. */
export function splitFields(text: string, delimiters: string): string[] {
  const fields: string[] = [];
  let start = 0;
  for (const token of text.matchAll(FIELD_TOKEN)) {
    if (!delimiters.includes(token[0])) continue;
    fields.push(text.slice(start, token.index));
    start = token.index + 1;
  }
  return [...fields, text.slice(start)];
}
