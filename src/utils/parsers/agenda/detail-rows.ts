import { parsePresenterLabel } from './presenters';
import { parseTiming } from './timings';
import type { AgendaRow } from './types';

const DURATION_LABEL = /^(?:duration|time|duraci[oó]n|tiempo|dur[eé]e|durata) ?: /i;
const ENCLOSING_BRACKETS = /^[([]|[)\]]$/g;

/**
 * Merges rows that contain only a detail into their item: a presenter or a duration into the
 * previous row, a time into the next.
 */
export function mergeDetailRows(rows: readonly AgendaRow[]): AgendaRow[] {
  const mergedRows: AgendaRow[] = [];
  for (const row of rows) {
    const title = row.title.trim();
    const previous = mergedRows.at(-1);
    const mergedRow = previous && mergeRows(previous, { ...row, title });
    if (mergedRow) mergedRows[mergedRows.length - 1] = mergedRow;
    else if (title !== '') mergedRows.push({ ...row, title });
  }
  return mergedRows;
}

function mergeRows(previous: AgendaRow, row: AgendaRow): AgendaRow | null {
  const timing = parseTiming(row.title.replace(DURATION_LABEL, '').replace(ENCLOSING_BRACKETS, ''));
  if (timing) {
    const isDuration = timing.start === null && previous.minutes === null;
    return isDuration ? { ...previous, minutes: timing.minutes } : null;
  }
  if (!previous.hasMarker && parseTiming(previous.title)) {
    return { ...row, title: `[${previous.title}] ${row.title}` };
  }
  const presenter = previous.presenter === null ? parsePresenterLabel(row.title) : null;
  return presenter === null ? null : { ...previous, presenter };
}
