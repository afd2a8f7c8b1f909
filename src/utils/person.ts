import type { Schemas } from '@/api/types';

/** The fields that identify anyone on screen, with or without an account. */
export interface PersonIdentity {
  readonly email: string;
  readonly name?: string | null;
}

const WORD_SEPARATOR = /[\s,]+/;
const SURNAME_COMMA_GIVEN_NAME = /^((?:\p{Ll}{2,5} ){0,2}[^\s,]+), ?([^,()]+)$/u;
const NAME_SUFFIX = /^(?:Jr|Sr|II|III|PhD|MD|Esq|Inc|Ltd|LLC)\.?$/i;
const LEADING_HONORIFIC = /^(?:Mrs?|Ms|Miss|Mx|Dra?|Prof|Revd?|Fr|Cllr|Sra?|Mme|Sig|Dott)\.? +/i;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export function getDisplayName(person: PersonIdentity): string {
  return person.name?.trim() || person.email;
}

/** Turns a directory name such as "Lind, Bo" into "Bo Lind", which reads correctly in a list. */
export function putGivenNameFirst(name: string): string {
  const [, surname, givenName] = SURNAME_COMMA_GIVEN_NAME.exec(name.trim()) ?? [];
  return givenName && !NAME_SUFFIX.test(givenName) ? `${givenName} ${surname}` : name;
}

export function removeHonorific(name: string): string {
  return name.replace(LEADING_HONORIFIC, '');
}

/** Returns the given name, or the local part of the address when there is no name. */
export function getFirstName(person: PersonIdentity): string {
  const name = removeHonorific(putGivenNameFirst(person.name ?? '').trim());
  return name.split(WORD_SEPARATOR)[0] || person.email.split('@')[0] || person.email;
}

export function getInitial(person: PersonIdentity): string {
  return LETTER_OR_DIGIT.exec(getDisplayName(person).normalize())?.[0].toUpperCase() ?? '?';
}

/** Returns one person per address, in order of first appearance, with the first known name. */
export function mergePeopleByEmail(people: readonly Schemas['Person'][]): Schemas['Person'][] {
  const namesByEmail = new Map<string, string | null>();
  for (const { email, name } of people) namesByEmail.set(email, namesByEmail.get(email) ?? name);
  return Array.from(namesByEmail, ([email, name]) => ({ email, name }));
}
