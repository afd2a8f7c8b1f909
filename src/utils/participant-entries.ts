import { MAX_PERSON_NAME_LENGTH } from '@/constants/limits';

import { foldText } from './fold-text';
import { parseParticipants } from './parse-participants';
import type { PersonIdentity } from './person';

const MAX_SUGGESTION_COUNT = 8;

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
  readonly contacts: readonly PersonIdentity[];
  readonly organizerEmail: string;
}

/** Appends the additions that are new, each with its remembered name unless it has one. */
export function mergeEntries(
  entries: readonly ParticipantEntry[],
  additions: readonly ParticipantEntry[],
  { contacts, organizerEmail }: EntryContext,
): ParticipantEntry[] {
  const contactNames = new Map(contacts.map(({ email, name }) => [email, name]));
  const entriesByEmail = new Map(entries.map((entry) => [entry.email, entry]));
  for (const addition of additions.filter(({ email }) => email !== organizerEmail)) {
    const entry = entriesByEmail.get(addition.email) ?? addition;
    const name = entry.name ?? addition.name ?? contactNames.get(entry.email);
    const shortenedName = name && [...name].slice(0, MAX_PERSON_NAME_LENGTH).join('');
    entriesByEmail.set(entry.email, { ...entry, name: shortenedName ?? null });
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

/** Returns the first contacts that match `query` by name or address and are not entries yet. */
export function suggestContacts<Contact extends PersonIdentity>(
  contacts: readonly Contact[],
  entries: readonly ParticipantEntry[],
  query: string,
): Contact[] {
  const usedEmails = new Set(entries.map(({ email }) => email));
  const foldedQuery = foldText(query.trim());
  return contacts
    .filter(({ email }) => !usedEmails.has(email))
    .filter(
      ({ email, name }) => !foldedQuery || foldText(`${name ?? ''} ${email}`).includes(foldedQuery),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
