import { foldText } from '@/utils/fold-text';

import type { Grammar } from './grammar';

const LEADING_SEPARATORS = /^(?:[\s,;:]|[-–—] )+/;
const SEPARATOR = /[\s,;:–—-]/;
const FINAL_FULL_STOP = /(?<!\.|\b\p{L}|\betc)\.$/u;
// Excludes words whose case matters, such as "iPad" and "example.com".
const LOWER_CASE_FIRST_WORD = /^\p{Ll}(?=[\p{Ll}'’-]*(?:[\s,:]|$))/u;

export function trimLeadingSeparators(text: string): string {
  return text.replace(LEADING_SEPARATORS, '');
}

function trimTrailingSeparators(text: string): string {
  let end = text.length;
  while (end > 0 && SEPARATOR.test(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

export function getLastWord(text: string): string {
  const trimmedText = text.trimEnd();
  return trimmedText.slice(trimmedText.lastIndexOf(' ') + 1);
}

/** Whether `text` would be an incomplete sentence without the phrase that follows it. */
export function endsWithDanglingWord(text: string, grammar: Grammar): boolean {
  return grammar.danglingWord.test(foldText(getLastWord(text)));
}

/** Removes a range of `text` with the separators before it and the parentheses around it. */
export function removeRange(text: string, start: number, end: number): string {
  const padding = text[start - 1] === '(' && text[end] === ')' ? 1 : 0;
  return trimTrailingSeparators(text.slice(0, start - padding)) + text.slice(end + padding);
}

export function formatTitle(text: string): string {
  return trimTrailingSeparators(trimLeadingSeparators(text))
    .replace(FINAL_FULL_STOP, '')
    .replace(LOWER_CASE_FIRST_WORD, (letter) => letter.toUpperCase());
}
