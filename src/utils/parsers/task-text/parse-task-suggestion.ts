import type { CalendarDate } from '@/utils/calendar-date';
import { foldText } from '@/utils/fold-text';
import type { PersonIdentity } from '@/utils/person';
import { convertFullWidthCharacters, removeInvisibleCharacters } from '@/utils/text';

import { extractDeadline } from './extract-deadline';
import { extractSubject } from './extract-subject';
import type { Grammar } from './grammar';
import { foldPrefix } from './match-action';
import {
  buildNameIndex,
  findMentionSigns,
  matchMention,
  type NameIndex,
  type NameMatch,
} from './name-index';
import { selectGrammars } from './select-grammars';
import { endsWithDanglingWord, formatTitle, removeRange } from './title';

export interface TaskParseContext {
  readonly participants: readonly PersonIdentity[];
  readonly today: CalendarDate;
  /** A BCP 47 tag. Its region decides whether "3/4" in English is 3 April or 4 March. */
  readonly locale: string;
}

export interface TaskFields {
  readonly title: string;
  readonly ownerEmail: string | null;
  readonly dueDate: CalendarDate | null;
}

interface Assignment {
  /** The text without its label and subject. */
  readonly text: string;
  readonly ownerEmail: string | null;
  /** The mention that names the owner, when `text` still contains it. */
  readonly mention: NameMatch | null;
  readonly grammars: readonly Grammar[];
  readonly nameIndex: NameIndex;
  readonly isTask: boolean;
}

const MAX_MENTION_COUNT = 10;
const LIST_MARKER = /^(?:[-–—*•◦▪]|\d{1,2}[.)])[ \t]+/;
const SPACE_VARIANTS = /\p{Zs}/gu;
const CHECKBOX = /^(?:\[ ?\]|☐) */;
const ONLY_PUNCTUATION = /^[.!)]*$/;
const SEVERAL_WORDS = /\S\s+\S/;

/** Returns the task that a note assigns, or null when the note does not read as an assignment. */
export function parseTaskSuggestion(text: string, context: TaskParseContext): TaskFields | null {
  const assignment = readAssignment(text, context);
  if (!assignment.isTask) return null;
  const fields = buildTaskFields(assignment, context.today);
  return fields.title ? fields : null;
}

/** Returns the fields of text that is known to be a task. Only blank text gives an empty title. */
export function parseTaskFields(text: string, context: TaskParseContext): TaskFields {
  const fields = buildTaskFields(readAssignment(text, context), context.today);
  return { ...fields, title: fields.title || text.trim() };
}

function readAssignment(note: string, { participants, locale }: TaskParseContext): Assignment {
  const grammars = selectGrammars(locale);
  const nameIndex = buildNameIndex(participants);
  const labelledText = cleanText(note).replace(LIST_MARKER, '');
  const text = removeTaskLabel(labelledText, grammars);
  const hasLabel = text !== labelledText;

  const subject = extractSubject(text, grammars, nameIndex);
  const mention = findLastMention(text, nameIndex);
  // In "Sam: order badges @priya" Sam is the speaker and Priya is the owner.
  if (!subject || (!subject.isAssignment && !subject.grammar && mention)) {
    const isTask =
      hasLabel || (mention !== null && !text.endsWith('?') && !isRemark(text, grammars));
    return { text, ownerEmail: mention?.email ?? null, mention, grammars, nameIndex, isTask };
  }
  const isQuestion = text.endsWith('?') && !text.startsWith('@');
  const isStatement = !subject.grammar && isRemark(text, grammars);
  return {
    text: subject.text,
    ownerEmail: subject.email,
    mention: null,
    grammars: subject.grammar ? [subject.grammar] : grammars,
    nameIndex,
    isTask: hasLabel || (subject.isAssignment && !isQuestion && !isStatement),
  };
}

function cleanText(text: string): string {
  return convertFullWidthCharacters(removeInvisibleCharacters(text))
    .replace(SPACE_VARIANTS, ' ')
    .normalize('NFC')
    .trim();
}

function isRemark(text: string, grammars: readonly Grammar[]): boolean {
  const foldedText = foldText(text);
  return grammars.some((grammar) => grammar.remark.test(foldedText));
}

function removeTaskLabel(text: string, grammars: readonly Grammar[]): string {
  const foldedPrefix = foldPrefix(text);
  const label = [CHECKBOX, ...grammars.map((grammar) => grammar.taskLabel)]
    .map((pattern) => pattern.exec(foldedPrefix)?.[0])
    .find(Boolean);
  return text.slice(label?.length ?? 0).trimStart();
}

function findLastMention(text: string, nameIndex: NameIndex): NameMatch | null {
  const mentions = findMentionSigns(text)
    .slice(-MAX_MENTION_COUNT)
    .map((start) => matchMention(text, start, nameIndex));
  return mentions.filter(Boolean).pop() ?? null;
}

function buildTaskFields(assignment: Assignment, today: CalendarDate): TaskFields {
  const { grammars, nameIndex, ownerEmail } = assignment;
  // The owner's mention comes either after the deadline or before it.
  const textWithoutMention = removeTrailingMention(assignment.text, assignment);
  const { text, dueDate } = extractDeadline(textWithoutMention, { grammars, nameIndex, today });
  const title =
    textWithoutMention === assignment.text ? removeTrailingMention(text, assignment) : text;
  return { title: formatTitle(title), ownerEmail, dueDate };
}

/** Removes the owner's mention unless the sentence needs it: "Call @sam", "Send it to @sam". */
function removeTrailingMention(text: string, assignment: Assignment): string {
  const mention = assignment.mention && findLastMention(text, assignment.nameIndex);
  if (!mention || !ONLY_PUNCTUATION.test(text.slice(mention.end))) return text;
  const textBefore = text.slice(0, mention.start);
  const isObject =
    !SEVERAL_WORDS.test(textBefore) ||
    assignment.grammars.some((grammar) => endsWithDanglingWord(textBefore, grammar));
  return isObject ? text : removeRange(text, mention.start, mention.end);
}
