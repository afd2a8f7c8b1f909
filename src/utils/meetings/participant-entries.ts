import type { Schemas } from '@/api/types';
import { MAX_PERSON_NAME_LENGTH } from '@/constants/limits';
import { createTextMatcher } from '@/utils/fold-text';
import { parseParticipants } from '@/utils/parsers/participant-list/parse-participants';
import { putGivenNameFirst } from '@/utils/person';
import { truncateText } from '@/utils/truncate-text';

const MAX_SUGGESTION_COUNT = 8;
// The length of the shortest address, a@b.co. Fast typing arrives in smaller steps.
const MIN_PASTED_LENGTH = 6;
const LIST_SEPARATOR_AT_END = /[,;]$/;

/** A chip of the meeting form. For an invalid entry, `email` is the text as it was entered. */
export interface ParticipantEntry {
  /** Set for a participant who is already saved in the meeting. */
  readonly id?: string;
  readonly email: string;
  readonly name: string | null;
  readonly hasAccount?: boolean;
  readonly isInvalid?: boolean;
}

export interface EntryContext {
  readonly contacts: readonly Schemas['Person'][];
  readonly organizerEmail: string;
}

/** Appends the additions that are new, using the contact's name for one without a name. */
export function mergeEntries(
  entries: readonly ParticipantEntry[],
  additions: readonly ParticipantEntry[],
  { contacts, organizerEmail }: EntryContext,
): ParticipantEntry[] {
  const contactNames = new Map(contacts.map(({ email, name }) => [email, name]));
  const entriesByEmail = new Map(entries.map((entry) => [entry.email, entry]));
  for (const addition of additions.filter(({ email }) => email !== organizerEmail)) {
    const entry = entriesByEmail.get(addition.email);
    const addedName = addition.name && putGivenNameFirst(addition.name);
    const name = entry?.name ?? addedName ?? contactNames.get(addition.email);
    entriesByEmail.set(addition.email, {
      ...(entry ?? addition),
      name: name ? truncateText(name, MAX_PERSON_NAME_LENGTH) : null,
    });
  }
  return [...entriesByEmail.values()];
}

/** Converts typed or pasted text to entries, the invalid ones last. */
export function parseEntries(text: string): ParticipantEntry[] {
  const { participants, invalidEntries } = parseParticipants(text);
  return [
    ...participants,
    ...invalidEntries.map((entryText) => ({ email: entryText, name: null, isInvalid: true })),
  ];
}

/** Text that contains no address resolves to the only suggested contact, if there is exactly one. */
export function resolveEnteredText(
  text: string,
  suggestions: readonly Schemas['Person'][],
): readonly ParticipantEntry[] {
  const entries = parseEntries(text);
  const hasNoAddress = entries.length > 0 && entries.every(({ isInvalid }) => isInvalid);
  return hasNoAddress && suggestions.length === 1 ? suggestions : entries;
}

/** Returns the first contacts that match `query` by name or address and are not entries yet. */
export function suggestContacts(
  contacts: readonly Schemas['Person'][],
  entries: readonly ParticipantEntry[],
  query: string,
): Schemas['Person'][] {
  const usedEmails = new Set(entries.map(({ email }) => email));
  const isMatch = createTextMatcher(query);
  return contacts
    .filter(({ email }) => !usedEmails.has(email))
    .filter(({ email, name }) => query === '' || isMatch(`${name ?? ''} ${email}`))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Whether an edit of the input ends an address with a separator, or pastes whole addresses. */
export function isEntryComplete(text: string, previousText: string): boolean {
  if (text.includes('\n')) return true;
  if (!text.includes('@')) return false;
  if (LIST_SEPARATOR_AT_END.test(text)) return true;
  const isPasted = text.length - previousText.length >= MIN_PASTED_LENGTH;
  return (isPasted || text.endsWith(' ')) && parseParticipants(text).participants.length > 0;
}
