import { removeQuotes, splitFields } from '@/utils/parsers/participant-list/entry';

import { parseHeaderRow } from './table-columns';

const DELIMITERS = [';', ','];

/** Converts CSV rows to tab-separated ones. Without a header row, a comma is part of a title. */
export function convertDelimitedTable(lines: readonly string[]): string[] {
  let delimiter: string | undefined;
  return lines.map((line) => {
    delimiter ??= DELIMITERS.find((candidate) => isHeaderRow(line, candidate));
    return delimiter ? splitCells(line, delimiter).join('\t') : line;
  });
}

function isHeaderRow(line: string, delimiter: string): boolean {
  const roles = line.includes(delimiter) ? parseHeaderRow(splitCells(line, delimiter)) : null;
  return roles?.includes('title') ?? false;
}

function splitCells(line: string, delimiter: string): string[] {
  return splitFields(line, delimiter).map(removeQuotes);
}
