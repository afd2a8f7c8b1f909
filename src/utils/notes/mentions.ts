import { isValidEmailAddress, normalizeEmailAddress } from '@/utils/email-address';
import { foldText } from '@/utils/fold-text';
import {
  buildNameIndex,
  findMentionSigns,
  listDisplayNames,
  matchName,
} from '@/utils/parsers/task-text/name-index';
import type { PersonIdentity } from '@/utils/person';

export interface MentionQuery {
  /** The text between the `@` and the cursor. */
  readonly query: string;
  /** The index of the `@`. */
  readonly start: number;
  /** The index after the word that contains the cursor. */
  readonly end: number;
}

// Empty, one word or two words. A trailing space, which insertMention adds, closes the list.
const QUERY = /^(?:\S+(?: \S+)?)?$/;
const REST_OF_WORD = /^(?:[.'’@_+-]?[\p{L}\p{M}\p{N}])*/u;

/** Returns the mention that is being typed at `cursorIndex`, or null when there is none. */
export function findMentionQuery(text: string, cursorIndex: number): MentionQuery | null {
  const start = findMentionSigns(text.slice(0, cursorIndex)).pop();
  if (start === undefined) return null;
  const query = text.slice(start + 1, cursorIndex);
  if (!QUERY.test(query)) return null;
  const restOfWord = REST_OF_WORD.exec(text.slice(cursorIndex))?.[0] ?? '';
  return { query, start, end: cursorIndex + restOfWord.length };
}

/** Returns the participants that match `query`, then `query` itself if it is another address. */
export function listMentionCandidates(
  query: string,
  participants: readonly PersonIdentity[],
): PersonIdentity[] {
  const foldedQuery = foldText(query);
  const candidates = participants.filter((person) =>
    [person.email, ...listDisplayNames(person)].some((label) =>
      ` ${foldText(label)}`.includes(` ${foldedQuery}`),
    ),
  );
  const email = normalizeEmailAddress(query);
  const isNewAddress =
    isValidEmailAddress(email) && !candidates.some((person) => person.email === email);
  return isNewAddress ? [...candidates, { email, name: null }] : candidates;
}

/** Replaces `mentionQuery` with the shortest label that identifies `person` among `participants`. */
export function insertMention(
  text: string,
  mentionQuery: MentionQuery,
  person: PersonIdentity,
  participants: readonly PersonIdentity[],
): { text: string; cursorIndex: number } {
  const nameIndex = buildNameIndex(participants);
  const uniqueName = listDisplayNames(person).find((name) => {
    const nameMatch = matchName(name, 0, nameIndex);
    return nameMatch?.email === person.email && nameMatch.end === name.length;
  });
  const textBeforeCursor = `${text.slice(0, mentionQuery.start)}@${uniqueName ?? person.email} `;
  return {
    text: textBeforeCursor + text.slice(mentionQuery.end).replace(/^ /, ''),
    cursorIndex: textBeforeCursor.length,
  };
}
