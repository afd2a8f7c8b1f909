import { isValidEmailAddress, normalizeEmailAddress } from '@/utils/email-address';
import {
  getFirstName,
  putGivenNameFirst,
  removeHonorific,
  type PersonIdentity,
} from '@/utils/person';

import { foldAligned } from './fold-aligned';

/** Maps each folded name to its address, or to null when several participants share the name. */
export type NameIndex = ReadonlyMap<string, string | null>;

export interface NameMatch {
  readonly email: string | null;
  readonly start: number;
  readonly end: number;
}

const MAX_NAME_LENGTH = 80;
// The given name in "García López, Ana", or the role in "Ada Okafor, Treasurer".
const WORD_AFTER_COMMA = /(?<=, ?)[^\s,]+/;
const LOCAL_PART_SEPARATOR = /[._+-]/;
// The last character of a word. "Sam's" and "Sam-Lee" are one word; "Sam'll" is two.
const WORD_END = /[\p{L}\p{M}\p{N}](?![\p{L}\p{M}\p{N}@]|[-._]\p{L}|'(?!ll |s going )\p{L})/gu;
const LEADING_ADDRESS = /^[^\s@]{1,64}@[^\s@,;:!?()]*[\p{L}\p{N}]/u;
const MENTION_SIGN = /(?<![^\s(,])@/g;

/** Returns the first name and the full name of `person` as written, or nothing without a name. */
export function listDisplayNames(person: PersonIdentity): string[] {
  const name = person.name?.normalize('NFC').trim();
  return name ? [getFirstName({ ...person, name }), putGivenNameFirst(name)] : [];
}

function listAliases(person: PersonIdentity): string[] {
  const [localPart = ''] = person.email.split('@');
  const [localPartStart = ''] = localPart.split(LOCAL_PART_SEPARATOR);
  if (!person.name) return [localPart, localPartStart];
  const names = listDisplayNames(person);
  const wordsAfterComma = WORD_AFTER_COMMA.exec(person.name) ?? [];
  return [...names, ...names.map(removeHonorific), ...wordsAfterComma, localPart];
}

export function buildNameIndex(participants: readonly PersonIdentity[]): NameIndex {
  const nameIndex = new Map<string, string | null>();
  for (const person of participants) {
    for (const alias of [...new Set(listAliases(person))].map(foldAligned)) {
      const isShared = nameIndex.has(alias) && nameIndex.get(alias) !== person.email;
      nameIndex.set(alias, isShared ? null : person.email);
    }
  }
  return nameIndex;
}

/** Matches any address, or else the longest participant name, at index `start` of `text`. */
export function matchName(text: string, start: number, nameIndex: NameIndex): NameMatch | null {
  const address = LEADING_ADDRESS.exec(text.slice(start))?.[0];
  if (address && isValidEmailAddress(address)) {
    return { email: normalizeEmailAddress(address), start, end: start + address.length };
  }
  const foldedText = foldAligned(text.slice(start, start + MAX_NAME_LENGTH));
  for (const wordEnd of [...foldedText.matchAll(WORD_END)].reverse()) {
    const length = wordEnd.index + wordEnd[0].length;
    const email = nameIndex.get(foldedText.slice(0, length));
    if (email !== undefined) return { email, start, end: start + length };
  }
  return null;
}

/** Returns the index of each `@` that starts a word, which excludes the one inside an address. */
export function findMentionSigns(text: string): number[] {
  return [...text.matchAll(MENTION_SIGN)].map((match) => match.index);
}

/** Matches the mention whose `@` is at index `start` of `text`. */
export function matchMention(text: string, start: number, nameIndex: NameIndex): NameMatch | null {
  const nameMatch = text[start] === '@' ? matchName(text, start + 1, nameIndex) : null;
  return nameMatch && { ...nameMatch, start };
}
