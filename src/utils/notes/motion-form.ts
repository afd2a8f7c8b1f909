import type { Schemas } from '@/api/types';
import { MAX_MOTION_NAME_LENGTH, MAX_VOTES } from '@/constants/limits';
import { countCharacters } from '@/utils/text';

type Motion = Schemas['Motion'];

export const VOTE_FIELDS = ['votesFor', 'votesAgainst', 'abstentions'] as const;

type TextFieldName = 'mover' | 'seconder' | (typeof VOTE_FIELDS)[number];

export type MotionForm = Readonly<Record<TextFieldName, string> & Pick<Motion, 'outcome'>>;
export type MotionErrors = Partial<Record<TextFieldName, 'required' | 'tooLong' | 'invalidCount'>>;

const OPTIONAL_DIGITS = /^\d*$/;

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
    const text = form[name].trim();
    if (!OPTIONAL_DIGITS.test(text) || Number(text) > MAX_VOTES) errors[name] = 'invalidCount';
  }
  return errors;
}

/** `form` must have no errors. */
export function buildMotion(form: MotionForm): Motion {
  const parseCount = (text: string) => (text.trim() === '' ? null : Number(text));
  return {
    mover: form.mover.trim(),
    seconder: form.seconder.trim() || null,
    votesFor: parseCount(form.votesFor),
    votesAgainst: parseCount(form.votesAgainst),
    abstentions: parseCount(form.abstentions),
    outcome: form.outcome,
  };
}
