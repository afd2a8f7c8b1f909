import type { Schemas } from '@/api/types';
import { isValidEmailAddress, normalizeEmailAddress } from '@/utils/email-address';
import { createTextMatcher } from '@/utils/fold-text';
import { getDisplayName, getFirstName, mergePeopleByEmail } from '@/utils/person';

type Person = Schemas['Person'];

const MAX_CHIP_COUNT = 12;

/** A person or a participant. A guest has no address and cannot own a task. */
export interface OwnerCandidate {
  readonly email: string | null;
  readonly name: string | null;
}

/** Returns one person per normalized address, without the guests. */
export function listDistinctOwners(candidates: readonly OwnerCandidate[]): Person[] {
  return mergePeopleByEmail(
    candidates.flatMap(({ email, name }) =>
      email ? { email: normalizeEmailAddress(email), name } : [],
    ),
  );
}

/** Returns the owners whose name or address contains `query`, or the owner of that exact address. */
export function searchOwners(owners: readonly Person[], query: string): Person[] {
  if (isValidEmailAddress(query)) {
    const email = normalizeEmailAddress(query);
    const longerMatches = owners.filter(
      (owner) => owner.email !== email && owner.email.startsWith(email),
    );
    const exactMatch = owners.find((owner) => owner.email === email);
    return [exactMatch ?? { email, name: null }, ...longerMatches];
  }
  const isMatch = createTextMatcher(query);
  return owners.filter(({ name, email }) => isMatch(`${name ?? ''} ${email}`));
}

/** Returns the first MAX_CHIP_COUNT people, after `selected` when it is not among them. */
export function listChipOwners(
  people: readonly OwnerCandidate[],
  selected: Person | null,
): Person[] {
  const owners = listDistinctOwners(people).slice(0, MAX_CHIP_COUNT);
  if (!selected || owners.some(({ email }) => email === selected.email)) return owners;
  return [selected, ...owners];
}

/** Returns the first name, or the full name when another of `owners` has the same first name. */
export function getShortLabel(owner: Person, owners: readonly Person[]): string {
  const firstName = getFirstName(owner);
  const isAmbiguous = owners.some((other) => other !== owner && getFirstName(other) === firstName);
  return isAmbiguous ? getDisplayName(owner) : firstName;
}
