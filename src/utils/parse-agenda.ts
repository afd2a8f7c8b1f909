import { parseAgendaRows } from './agenda/agenda-rows';
import { mergeDetailRows } from './agenda/detail-rows';
import { removeHeadings } from './agenda/headings';
import { parseListLines } from './agenda/list-markers';
import { extractPresenters } from './agenda/presenters';
import { splitAgendaLines } from './agenda/split-lines';
import { extractTimings } from './agenda/timings';
import type { ParsedAgendaItem } from './agenda/types';

export type { ParsedAgendaItem };

/**
 * Parse a pasted agenda into a flat list of items in source order. Text that is not clearly a list
 * marker, a time, a duration or a presenter stays in the title.
 */
export function parseAgenda(text: string): ParsedAgendaItem[] {
  const lines = removeHeadings(parseListLines(splitAgendaLines(text)));
  const rows = mergeDetailRows(parseAgendaRows(lines));
  return extractPresenters(extractTimings(rows));
}
