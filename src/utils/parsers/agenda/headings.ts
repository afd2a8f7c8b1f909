import { foldText } from '@/utils/fold-text';

import { hasLeadingTime } from './timings';
import type { ListLine } from './types';

const AGENDA_WORD =
  'agenda|orden del d[ií]a|ordre du jour|ordine del giorno|tagesordnung|o\\.?d\\.?[gj]\\.?|order of business';
const HEADING = new RegExp(
  `^[^\\p{L}\\p{N}]{0,4}(?:(?:the|our|meeting|draft|proposed|today's) ){0,2}(?:${AGENDA_WORD}|topics|discussion (?:points|topics)|temas|sujets|argomenti)(?: items| de la reunion| della riunione)?[^\\p{L}\\p{N}]{0,4}$`,
  'u',
);
const HEADING_WITH_ITEMS = new RegExp(`^(?:${AGENDA_WORD}) ?: (.+)$`, 'i');
const AGENDA_MENTION = new RegExp(`\\b(?:${AGENDA_WORD})(?![a-z])`);
const APPROVAL =
  /approv|adopt|aprob|approb|adozione|review|agree|confirm|next|prochain|proxim|prossim/;
const MEETING_DETAIL =
  /^(?:date|time|when|where|location|venue|attendees|present|participants|fecha|hora|lugar|asistentes|heure|lieu|data|ora|luogo|partecipanti) ?:\s*\S/;
const MEETING_WORD =
  /\b(?:meeting|sync|committee|council|agm|reunion|riunione|asamblea|assemblee|assemblea)\b/;
const CODE_FENCE = /^```\w*$/;
const ALPHANUMERIC = /[\p{L}\p{N}\p{So}]/u;
const SEPARATOR_LINE = /^[\s─-╿]*$/;

/** Whether all of `text` is a heading such as "Agenda:" or "Ordre du jour". */
export function isAgendaHeading(text: string): boolean {
  return HEADING.test(foldText(text.trim()));
}

export function mentionsAgenda(text: string): boolean {
  return AGENDA_MENTION.test(foldText(text));
}

export function hasInlineItems(text: string): boolean {
  return HEADING_WITH_ITEMS.test(text);
}

export function isListItem({ marker, text }: ListLine): boolean {
  return marker === 'number' || marker === 'bullet' || hasLeadingTime(text.replaceAll('\t', ' '));
}

/** Removes empty lines, separator lines, and the heading and meeting details above the items. */
export function removeHeadings(allLines: readonly ListLine[]): ListLine[] {
  const lines = allLines.filter(
    ({ text }) => ALPHANUMERIC.test(text) && !SEPARATOR_LINE.test(text) && !CODE_FENCE.test(text),
  );
  const firstItemIndex = lines.findIndex((line) => isListItem(line) || /\S\t|^\|/.test(line.text));
  const preamble = firstItemIndex < 0 ? lines : lines.slice(0, firstItemIndex);
  const headingIndex = preamble.findIndex((line, index) =>
    firstItemIndex < 0 ? isPlainListHeading(line, index) : isListHeading(line, index, lines),
  );
  const remainingLines = lines.slice(headingIndex + 1).filter((line, index) => {
    const isInPreamble = headingIndex + 1 + index < preamble.length;
    return !isInPreamble || !MEETING_DETAIL.test(foldText(line.text));
  });
  return firstItemIndex < 0 ? remainingLines.flatMap(splitInlineItems) : remainingLines;
}

// Without markers, "Agenda" below the first line can be an item, and so can the lines above it.
function isPlainListHeading({ text, marker }: ListLine, index: number): boolean {
  const isMarkedAsHeading = text.endsWith(':') || marker === 'heading';
  if (isAgendaHeading(text)) return index === 0 || isMarkedAsHeading;
  return index === 0 && isMarkedAsHeading && isAgendaTitle(text);
}

function isListHeading(line: ListLine, index: number, lines: readonly ListLine[]): boolean {
  if (isAgendaHeading(line.text)) return true;
  const isCandidate = isAgendaTitle(line.text) || (index === 0 && isDocumentTitle(line, lines));
  // A later exact heading takes precedence, so that it is removed too.
  return isCandidate && !lines.slice(index + 1, index + 10).some(isUnnumberedHeading);
}

function isUnnumberedHeading(line: ListLine): boolean {
  return line.marker !== 'number' && line.marker !== 'bullet' && isAgendaHeading(line.text);
}

function isAgendaTitle(text: string): boolean {
  return mentionsAgenda(text) && !APPROVAL.test(foldText(text));
}

/** Whether `first` is the only heading, as opposed to the first of several sections. */
function isDocumentTitle(first: ListLine, lines: readonly ListLine[]): boolean {
  const otherLines = lines.slice(1);
  if (first.marker === 'heading') return otherLines.every((line) => line.marker !== 'heading');
  const nextLine = otherLines.find(({ text }) => !MEETING_DETAIL.test(foldText(text)));
  return (
    nextLine?.marker === 'number' &&
    (nextLine !== otherLines[0] || MEETING_WORD.test(foldText(first.text)))
  );
}

/** Splits "Agenda: budget; hiring" into one line for each item. */
function splitInlineItems(line: ListLine): ListLine[] {
  const items = HEADING_WITH_ITEMS.exec(line.text)?.[1];
  if (items === undefined) return [line];
  const separator = items.includes(';') ? ';' : /, (?![^()]{0,80}\))/;
  return items.split(separator).map((text) => ({ text, marker: 'bullet' }));
}
