import {
  MAX_LOCATION_LENGTH,
  MAX_MEETING_DESCRIPTION_LENGTH,
  MAX_MEETING_TITLE_LENGTH,
  MAX_PARTICIPANTS,
  MAX_VIDEO_LINK_LENGTH,
} from '@/constants/limits';
import { findWebLinks } from '@/utils/split-links';
import { countCharacters } from '@/utils/text';

import type { MeetingFormValues } from './values';

const DIGITS = /^\d+$/;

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
    quorum: quorum.trim() ? validateInteger(quorum, 1, MAX_PARTICIPANTS) : null,
    participants: validateParticipants(values, guestCount),
  };
}

export function validateInteger(text: string, minimum: number, maximum: number): FieldError | null {
  const isValid = DIGITS.test(text.trim()) && Number(text) >= minimum && Number(text) <= maximum;
  return isValid ? null : { code: 'range', minimum, maximum };
}

/** Returns the first web link in `text`, which can be a pasted invitation or lack its scheme. */
export function extractWebLink(text: string): string | null {
  return findWebLinks(text)[0] ?? null;
}

function validateLength(text: string, limit: number): FieldError | null {
  return countCharacters(text.trim()) > limit ? { code: 'tooLong', limit } : null;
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
