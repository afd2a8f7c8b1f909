import type { Schemas } from '@/api/types';
import type { CalendarOccurrence } from '@/services/types';
import { isValidEmailAddress, normalizeEmailAddress } from '@/utils/email-address';
import { cleanLine } from '@/utils/parsers/agenda/split-lines';
import { mergePeopleByEmail } from '@/utils/person';

const MAILTO_ADDRESS = /^mailto:([^?]+)/i;
// Google's rooms, shared calendars and placeholder organizer, and iCloud's organizer aliases.
const NON_PERSON_DOMAIN = /[@.](?:calendar\.google\.com|imip\.me\.com)$/;
const ENCLOSING_QUOTES = /^(['"])(.*)\1$/;

type Attendee = CalendarOccurrence['attendees'][number];

/** Returns each person who has a valid address once, without the current user. */
export function getParticipants(
  attendees: readonly Attendee[],
  currentUserEmail = '',
): Schemas['Person'][] {
  const excludedEmails = new Set(attendees.filter(isExcluded).map(getEmail));
  excludedEmails.add(normalizeEmailAddress(currentUserEmail));
  const people = attendees
    .map((attendee) => ({ email: getEmail(attendee), name: getName(attendee) }))
    .filter(
      ({ email }) =>
        isValidEmailAddress(email) && !excludedEmails.has(email) && !NON_PERSON_DOMAIN.test(email),
    );
  return mergePeopleByEmail(people);
}

function isExcluded({ type, isCurrentUser }: Attendee): boolean {
  return isCurrentUser === true || type === 'room' || type === 'resource';
}

// iOS provides a `url`, which is not always `mailto:`, and names an unknown person by address.
function getEmail({ email, url, name }: Attendee): string {
  return normalizeEmailAddress(email || MAILTO_ADDRESS.exec(url ?? '')?.[1] || name || '');
}

function getName(attendee: Attendee): string | null {
  const name = cleanLine(attendee.name ?? '')
    .trim()
    .replace(ENCLOSING_QUOTES, '$2');
  return name === '' || isValidEmailAddress(name) ? null : name;
}
