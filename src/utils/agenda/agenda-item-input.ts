import { MAX_ITEM_MINUTES, MAX_ITEM_TITLE_LENGTH, MAX_PRESENTER_LENGTH } from '@/constants/limits';
import { parseAgenda, type ParsedAgendaItem } from '@/utils/parsers/agenda/parse-agenda';
import { countCharacters } from '@/utils/text';
import { parseWholeNumber } from '@/utils/whole-number';

import type { AgendaChange, ItemValues } from './agenda-changes';

/** An agenda item's fields as typed. */
export interface ItemInput {
  readonly title: string;
  readonly presenter: string;
  readonly minutes: string;
}

export interface ItemEdit {
  readonly itemId: string;
  readonly initialValues: ItemValues;
  readonly input: ItemInput;
}

export type ItemInputError =
  | { readonly field: 'title'; readonly reason: 'missing' }
  | { readonly field: keyof ItemInput; readonly reason: 'overLimit'; readonly limit: number };

/** Blank text is 0 minutes; invalid text is null. */
function parseMinutes(text: string): number | null {
  return parseWholeNumber(text.trim() || '0', 0, MAX_ITEM_MINUTES);
}

export function toItemInput({ title, presenter, minutes }: ParsedAgendaItem): ItemInput {
  return { title, presenter: presenter ?? '', minutes: minutes ? String(minutes) : '' };
}

/** Expects an `input` that `validateItemInput` accepts. */
export function toItemValues(input: ItemInput): ItemValues {
  return {
    title: input.title.trim(),
    presenter: input.presenter.trim() || null,
    minutes: parseMinutes(input.minutes) ?? 0,
  };
}

export function validateItemInput(input: ItemInput): ItemInputError | null {
  const { title, presenter } = toItemValues(input);
  if (!title) return { field: 'title', reason: 'missing' };
  if (countCharacters(title) > MAX_ITEM_TITLE_LENGTH) {
    return { field: 'title', reason: 'overLimit', limit: MAX_ITEM_TITLE_LENGTH };
  }
  if (countCharacters(presenter ?? '') > MAX_PRESENTER_LENGTH) {
    return { field: 'presenter', reason: 'overLimit', limit: MAX_PRESENTER_LENGTH };
  }
  if (parseMinutes(input.minutes) === null) {
    return { field: 'minutes', reason: 'overLimit', limit: MAX_ITEM_MINUTES };
  }
  return null;
}

/** Without `hasPresenters`, as in a template, a recognized presenter is kept in the title. */
export function parseItemInputs(
  text: string,
  hasPresenters: boolean,
  participantNames?: readonly string[],
): ItemInput[] {
  return parseAgenda(text, participantNames).map((item) =>
    hasPresenters || !item.presenter
      ? toItemInput(item)
      : toItemInput({ ...item, title: `${item.title} (${item.presenter})`, presenter: null }),
  );
}

/** Parses one typed line, such as "Budget (10 min)". Any other line becomes the title unchanged. */
export function parseItemLine(
  text: string,
  hasPresenters: boolean,
  participantNames?: readonly string[],
): ItemInput {
  const [input, ...otherInputs] = parseItemInputs(text, hasPresenters, participantNames);
  return input && otherInputs.length === 0 ? input : { title: text, presenter: '', minutes: '' };
}

/** Carries only the edited fields, so that it overwrites no change made on another device. */
export function buildUpdateChange({ itemId, initialValues, input }: ItemEdit): AgendaChange | null {
  const { title, presenter, minutes } = toItemValues(input);
  const fields = {
    ...(title !== initialValues.title && { title }),
    ...(presenter !== initialValues.presenter && { presenter }),
    ...(minutes !== initialValues.minutes && { minutes }),
  };
  return Object.keys(fields).length > 0 ? { type: 'update', itemId, fields } : null;
}
