/** The fields that identify anyone on screen, with or without an account. */
export interface PersonIdentity {
  readonly email: string;
  readonly name?: string | null;
}

const WHITESPACE = /\s+/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export function getDisplayName(person: PersonIdentity): string {
  return person.name?.trim() || person.email;
}

/** Returns the first word of the name, or the local part of the address when there is no name. */
export function getFirstName(person: PersonIdentity): string {
  return person.name?.trim().split(WHITESPACE)[0] || person.email.split('@')[0] || person.email;
}

export function getInitial(person: PersonIdentity): string {
  return LETTER_OR_DIGIT.exec(getDisplayName(person).normalize())?.[0].toUpperCase() ?? '?';
}
