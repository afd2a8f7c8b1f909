import {
  MAX_LOCATION_LENGTH,
  MAX_MEETING_DESCRIPTION_LENGTH,
  MAX_MEETING_TITLE_LENGTH,
  MAX_PARTICIPANTS,
  MAX_VIDEO_LINK_LENGTH,
} from '@/constants/limits';
import { findWebLinks } from '@/utils/split-links';
import { countCharacters } from '@/utils/text';
import { parseWholeNumber } from '@/utils/whole-number';

import type { MeetingFormValues } from './values';

export type FieldError =
  | { readonly code: 'required' | 'link' }
  | { readonly code: 'tooLong' | 'tooManyPeople'; readonly limit: number }
  | { readonly code: 'range'; readonly minimum: number; readonly maximum: number }
  | { readonly code: 'invalidAddress'; readonly text: string };

type FieldName = 'title' | 'location' | 'videoLink' | 'description' | 'quorum' | 'participants';
export type FormErrors = Record<FieldName, FieldError | null>;

export function validateMeetingForm(values: MeetingFormValues, guestCount: number): FormErrors {
  const { title, videoLink, quorum } = values;
  return {
    title: title.trim() ? validateLength(title, MAX_MEETING_TITLE_LENGTH) : { code: 'required' },
    location: validateLength(values.location, MAX_LOCATION_LENGTH),
    videoLink: videoLink.trim() ? validateLink(videoLink) : null,
    description: validateLength(values.description, MAX_MEETING_DESCRIPTION_LENGTH),
    quorum: quorum.trim() ? validateQuorum(quorum) : null,
    participants: validateParticipants(values, guestCount),
  };
}

/** Returns null for blank or invalid text. */
export function parseQuorum(text: string): number | null {
  return parseWholeNumber(text, 1, MAX_PARTICIPANTS);
}

/** Returns the first web link in `text`, which can be a pasted invitation or lack its scheme. */
export function extractWebLink(text: string): string | null {
  return findWebLinks(text)[0] ?? null;
}

function validateLength(text: string, limit: number): FieldError | null {
  return countCharacters(text.trim()) > limit ? { code: 'tooLong', limit } : null;
}

function validateQuorum(text: string): FieldError | null {
  return parseQuorum(text) ? null : { code: 'range', minimum: 1, maximum: MAX_PARTICIPANTS };
}

function validateLink(text: string): FieldError | null {
  const url = extractWebLink(text);
  return url ? validateLength(url, MAX_VIDEO_LINK_LENGTH) : { code: 'link' };
}

function validateParticipants(
  { participants }: MeetingFormValues,
  guestCount: number,
): FieldError | null {
  const invalidEntry = participants.find(({ isInvalid }) => isInvalid);
  if (invalidEntry) return { code: 'invalidAddress', text: invalidEntry.email };
  const countWithOrganizer = participants.length + guestCount + 1;
  return countWithOrganizer > MAX_PARTICIPANTS
    ? { code: 'tooManyPeople', limit: MAX_PARTICIPANTS }
    : null;
}
