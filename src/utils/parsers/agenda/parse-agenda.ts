import { parseAgendaRows } from './agenda-rows';
import { convertDelimitedTable } from './delimited-table';
import { mergeDetailRows } from './detail-rows';
import { removeHeadings } from './headings';
import { parseListLines } from './list-markers';
import { extractPresenters } from './presenters';
import { splitAgendaLines } from './split-lines';
import { extractTimings } from './timings';
import type { ParsedAgendaItem } from './types';

export type { ParsedAgendaItem };

/**
 * Parses a pasted agenda into a flat list of items in source order. Text that is not clearly a list
 * marker, a time, a duration or a presenter stays in the title.
 */
export function parseAgenda(
  text: string,
  participantNames: readonly string[] = [],
): ParsedAgendaItem[] {
  const lines = removeHeadings(parseListLines(convertDelimitedTable(splitAgendaLines(text))));
  const rows = mergeDetailRows(parseAgendaRows(lines));
  return extractPresenters(extractTimings(rows), participantNames);
}
