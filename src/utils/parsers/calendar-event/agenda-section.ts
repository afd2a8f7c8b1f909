import { foldText } from '@/utils/fold-text';
import {
  hasInlineItems,
  isAgendaHeading,
  isListItem,
  mentionsAgenda,
} from '@/utils/parsers/agenda/headings';
import { parseListLines } from '@/utils/parsers/agenda/list-markers';
import { parseAgenda, type ParsedAgendaItem } from '@/utils/parsers/agenda/parse-agenda';
import { splitAgendaLines } from '@/utils/parsers/agenda/split-lines';
import type { ListLine } from '@/utils/parsers/agenda/types';

const DISCUSSION_WORD =
  /discuss|cover|topic|talk about|go over|items|points|schedule|program|tratar|temas|puntos|abord|sujets|discut|argomenti|punti|themen/;
const LINK_TARGET = / ?<https?:[^\s<>]{1,2000}>/g;
const INDENTATION = /^\s/;

/** Returns the items below an agenda heading in `description`, or else those of its first list. */
export function findAgendaItems(description: string): ParsedAgendaItem[] {
  const texts = splitAgendaLines(description.replace(LINK_TARGET, ''));
  const lines = parseListLines(texts);
  const headingIndex = lines.findIndex((line, index) => isHeading(line, lines[index + 1]));
  const start =
    headingIndex < 0
      ? lines.findIndex((line, index) => isListItem(line) && isListStart(lines, index))
      : lines.findIndex(({ text }, index) => index > headingIndex && text !== '');
  if (start < 0) return parseAgenda(texts.find(hasInlineItems) ?? '');
  const items = parseAgenda(texts.slice(start, findSectionEnd(lines, texts, start)).join('\n'));
  return headingIndex >= 0 || items.length > 1 ? items : [];
}

function isHeading(line: ListLine, nextLine: ListLine | undefined): boolean {
  if (isListItem(line)) return false;
  if (isAgendaHeading(line.text)) return true;
  const introducesList =
    line.text.endsWith(':') || (nextLine !== undefined && isListItem(nextLine));
  return introducesList && mentionsAgenda(line.text);
}

/** Checks that a list begins at `index` and has no introduction such as "Please bring:". */
function isListStart(lines: readonly ListLine[], index: number): boolean {
  const linesAbove = lines.slice(Math.max(index - 2, 0), index).filter(({ text }) => text !== '');
  const previous = linesAbove.at(-1);
  if (!previous) return true;
  if (linesAbove.some(isListItem)) return false;
  return !previous.text.endsWith(':') || DISCUSSION_WORD.test(foldText(previous.text));
}

/** A list ends at an unindented line that is not between items; plain lines end at a blank one. */
function findSectionEnd(
  lines: readonly ListLine[],
  texts: readonly string[],
  start: number,
): number {
  const isList = lines.slice(start, start + 1).some(isListItem);
  const end = lines.findIndex((line, index) => {
    if (index <= start) return false;
    if (!isList) return line.text === '' || line.text.endsWith(':');
    if (line.text === '' || isListItem(line) || INDENTATION.test(texts[index] ?? '')) return false;
    return line.text.endsWith(':') || !lines.slice(index + 1, index + 2).some(isListItem);
  });
  return end < 0 ? lines.length : end;
}
