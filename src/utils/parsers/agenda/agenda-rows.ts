import { countMinutesBetween } from './clock-times';
import { toItemMinutes } from './durations';
import { isListItem } from './headings';
import { isPersonList } from './person-names';
import { parseHeaderRow, type ColumnRole } from './table-columns';
import { parseTiming } from './timings';
import type { AgendaRow, ListLine } from './types';

const MAX_CAPTION_LINE_COUNT = 5;
const UNESCAPED_PIPE = /(?<!\\)\|/;
const ROW_NUMBER = /^(?:\d{1,3}(?:\.\d)?[a-z]?[.)]?|[a-z][.)])$/i;
const WHOLE_NUMBER = /^\d{1,3}(?:[.,]0)?$/;
const ELAPSED_TIME = /^0?(\d):([0-5]\d)(?::00)?$/;
const EMPTY_CELL = /^(?:[-–—]|n\/a)?$/i;
const TOTAL_LABEL = /^totale?:?$/i;

interface Cell {
  readonly text: string;
  readonly role: ColumnRole | undefined;
}

/** Converts lines to rows, reading the cells of Markdown tables and tab-separated text. */
export function parseAgendaRows(lines: readonly ListLine[]): AgendaRow[] {
  let roles: readonly ColumnRole[] = [];
  return removeTableCaption(lines).flatMap((line) => {
    const texts = splitCells(line.text, roles.length > 0);
    const headerRoles = parseHeaderRow(texts);
    if (headerRoles) {
      roles = headerRoles;
      return [];
    }
    const hasMarker = line.marker !== null;
    const filledTexts = texts.filter((text) => text !== '');
    if (filledTexts.length < 2) {
      return filledTexts.map((title) => ({ title, presenter: null, minutes: null, hasMarker }));
    }
    // A marker such as "1." was the first cell of its row.
    const columnOffset = hasMarker && texts.length < roles.length ? 1 : 0;
    return parseTableRow(texts.map((text, index) => ({ text, role: roles[index + columnOffset] })));
  });
}

/** Removes the lines above a table's header row, unless one of them is a list item. */
function removeTableCaption(lines: readonly ListLine[]): readonly ListLine[] {
  const headerIndex = lines.findIndex(({ text }) => parseHeaderRow(splitCells(text, false)));
  if (headerIndex < 0 || headerIndex > MAX_CAPTION_LINE_COUNT) return lines;
  return lines.slice(0, headerIndex).some(isListItem) ? lines : lines.slice(headerIndex);
}

function splitCells(text: string, isInTable: boolean): string[] {
  const pipeCells = text.replace(/^\||\|$/g, '').split(UNESCAPED_PIPE);
  const isPipeRow = text.startsWith('|') || isInTable || parseHeaderRow(trimCells(pipeCells));
  return trimCells(isPipeRow && !text.includes('\t') ? pipeCells : text.split('\t'));
}

function trimCells(cells: readonly string[]): string[] {
  return cells.map((cell) => cell.replaceAll('\\|', '|').trim());
}

function parseTableRow(allCells: readonly Cell[]): AgendaRow[] {
  const cells = allCells
    .filter(({ text }) => !EMPTY_CELL.test(text))
    .filter((cell, index) => index > 0 || !isRowNumber(cell));
  const textCells = cells.filter((cell) => !isTimingCell(cell));
  const titleCell = textCells.find(({ role }) => role === 'title') ?? textCells[0];
  if (!titleCell || TOTAL_LABEL.test(titleCell.text)) return [];
  const otherCells = textCells.filter((cell) => cell !== titleCell);
  const presenterCell = otherCells.find(isPresenterCell);
  const unlabeledCells = otherCells.filter(
    (cell) => cell !== presenterCell && cell.role !== 'other',
  );
  const title = [titleCell, ...unlabeledCells].map(({ text }) => text).join(' – ');
  const timingCells = cells.filter(isTimingCell);
  const startCell = timingCells.find((cell) => readCellMinutes(cell) === null);
  return [
    {
      // The timing step derives the duration of a row that has only a start time.
      title: startCell ? `[${startCell.text}] ${title}` : title,
      presenter: presenterCell?.text ?? null,
      minutes: readRowMinutes(timingCells),
      hasMarker: true,
    },
  ];
}

function isRowNumber({ text, role }: Cell): boolean {
  return role !== 'duration' && role !== 'time' && ROW_NUMBER.test(text);
}

function isPresenterCell({ text, role }: Cell): boolean {
  return role === 'presenter' || (role === undefined && isPersonList(text));
}

function isTimingCell(cell: Cell): boolean {
  return readCellMinutes(cell) !== null || parseTiming(cell.text) !== null;
}

function readCellMinutes({ text, role }: Cell): number | null {
  if (WHOLE_NUMBER.test(text)) {
    return role === 'other' || role === 'title' ? null : toItemMinutes(parseInt(text, 10));
  }
  const [, hours, minutes] = ELAPSED_TIME.exec(text) ?? [];
  if (hours === '0' || (hours !== undefined && role === 'duration')) {
    return toItemMinutes(Number(hours) * 60 + Number(minutes));
  }
  return parseTiming(text)?.minutes ?? null;
}

function readRowMinutes(timingCells: readonly Cell[]): number | null {
  const [minutes] = timingCells.flatMap((cell) => readCellMinutes(cell) ?? []);
  if (minutes !== undefined) return minutes;
  const [start, end] = timingCells.flatMap(({ text }) => parseTiming(text)?.start ?? []);
  return start === undefined || end === undefined ? null : countMinutesBetween(start, end);
}
