import type { Schemas } from '@/api/types';
import { MAX_MOTION_NAME_LENGTH, MAX_VOTES } from '@/constants/limits';
import { countCharacters } from '@/utils/text';
import { parseWholeNumber } from '@/utils/whole-number';

type Motion = Schemas['Motion'];

export const VOTE_FIELDS = ['votesFor', 'votesAgainst', 'abstentions'] as const;

type TextFieldName = 'mover' | 'seconder' | (typeof VOTE_FIELDS)[number];

export type MotionForm = Readonly<Record<TextFieldName, string> & Pick<Motion, 'outcome'>>;
export type MotionErrors = Partial<Record<TextFieldName, 'required' | 'tooLong' | 'invalidCount'>>;

function parseVoteCount(text: string): number | null {
  return parseWholeNumber(text, 0, MAX_VOTES);
}

export function createMotionForm(motion: Motion | null): MotionForm {
  return {
    mover: motion?.mover ?? '',
    seconder: motion?.seconder ?? '',
    votesFor: String(motion?.votesFor ?? ''),
    votesAgainst: String(motion?.votesAgainst ?? ''),
    abstentions: String(motion?.abstentions ?? ''),
    outcome: motion?.outcome ?? 'carried',
  };
}

export function validateMotionForm(form: MotionForm): MotionErrors {
  const errors: MotionErrors = {};
  if (form.mover.trim() === '') errors.mover = 'required';
  for (const name of ['mover', 'seconder'] as const) {
    if (countCharacters(form[name].trim()) > MAX_MOTION_NAME_LENGTH) errors[name] = 'tooLong';
  }
  for (const name of VOTE_FIELDS) {
    if (form[name].trim() && parseVoteCount(form[name]) === null) errors[name] = 'invalidCount';
  }
  return errors;
}

/** `form` must have no errors. */
export function buildMotion(form: MotionForm): Motion {
  return {
    mover: form.mover.trim(),
    seconder: form.seconder.trim() || null,
    votesFor: parseVoteCount(form.votesFor),
    votesAgainst: parseVoteCount(form.votesAgainst),
    abstentions: parseVoteCount(form.abstentions),
    outcome: form.outcome,
  };
}
