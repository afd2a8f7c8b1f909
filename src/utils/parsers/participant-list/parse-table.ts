import { foldText } from '@/utils/fold-text';

import {
  cleanName,
  type Entry,
  parseAddress,
  removeQuotes,
  resemblesAddress,
  splitFields,
} from './entry';
import { parseRecipients } from './parse-recipients';

export interface TableHeader {
  readonly delimiter: string;
  readonly addressIndex: number;
  /** The full name column, or the first name and last name columns in that order. */
  readonly nameIndexes: readonly number[];
}

const DELIMITERS = ['\t', ';', '|', ','];
const ADDRESS_HEADING =
  /^(?:(?:work|home|primary|contact|adresse|indirizzo|direccion de) )?(?:e[ -]?mails?|mail|courriel|correo|posta)(?: (?:address(?:es)?|electronico|elettronica|1|1 - value))?$/;
const FIRST_NAME_HEADING = /^(?:first ?name|first|given name|forename|prenom|nombre|nome)$/;
const LAST_NAME_HEADING =
  /^(?:last ?name|last|family name|surname|nom(?: de famille)?|apellidos?|cognome)$/;
const FULL_NAME_HEADING =
  /^(?:(?:full|display|contact|member) ?name|name|member|participant|attendee|nom complet|nombre (?:completo|y apellidos)|nome (?:completo|e cognome)|nominativo)$/;
const NAME_CELL = /^[^\d@]*$/;
const LOWER_CASE_WORD = /^[a-z.]+$/;
const LETTER = /\p{L}/u;
const MARKDOWN_RULE = /^[\s|:-]*$/;

/** Returns the columns that `line` names, or null when it is not a header row. */
export function parseHeader(line: string): TableHeader | null {
  if (line.includes('@')) return null;
  const delimiter = DELIMITERS.find((candidate) => line.includes(candidate)) ?? '\t';
  const headings = splitFields(line, delimiter).map((cell) =>
    foldText(removeQuotes(cell))
      .replaceAll('_', ' ')
      .replace(/ ?[:*]$/, ''),
  );
  const findColumn = (pattern: RegExp): number =>
    headings.findIndex((heading) => pattern.test(heading));
  const addressIndex = findColumn(ADDRESS_HEADING);
  const firstNameIndex = findColumn(FIRST_NAME_HEADING);
  const lastNameIndex = findColumn(LAST_NAME_HEADING);
  const fullNameIndex = findColumn(FULL_NAME_HEADING);
  if (addressIndex < 0) {
    // Outlook's attendee table has "Name <address>" in its Name column.
    return fullNameIndex < 0 ? null : { delimiter, addressIndex: fullNameIndex, nameIndexes: [] };
  }
  // Beside a "Surname" column, "Name" is the first name.
  const nameIndexes =
    firstNameIndex >= 0 && lastNameIndex >= 0
      ? [firstNameIndex, lastNameIndex]
      : [fullNameIndex, firstNameIndex, lastNameIndex].filter((index) => index >= 0).slice(0, 2);
  return { delimiter, addressIndex, nameIndexes };
}

/** Parses a row under `header`, or returns null when its address is in another column. */
export function parseRow(line: string, header: TableHeader): Entry[] | null {
  if (MARKDOWN_RULE.test(line)) return [];
  const cells = splitFields(line, header.delimiter).map(removeQuotes);
  const addressCell = cells[header.addressIndex] ?? '';
  if (!resemblesAddress(addressCell)) {
    if (line.includes('@')) return null;
    const text = cells.filter(Boolean).join(' ');
    return text ? [text] : [];
  }
  const name = cleanName(header.nameIndexes.map((index) => cells[index] ?? '').join(' '));
  const email = parseAddress(addressCell);
  return email ? [{ email, name }] : parseRecipients(addressCell);
}

/** Parses a row with one address cell and no header, or returns null when `line` is not one. */
export function parseHeaderlessRow(line: string): Entry[] | null {
  const delimiter = DELIMITERS.find((candidate) => splitFields(line, candidate).length > 1);
  if (!delimiter) return null;
  const cells = splitFields(line, delimiter).map(removeQuotes).filter(Boolean);
  const [addressCell, ...otherAddressCells] = cells.filter((cell) => cell.includes('@'));
  if (!addressCell) return delimiter === '\t' && cells.length > 0 ? [cells.join(' ')] : null;
  if (otherAddressCells.length > 0 || /[\s<,;]/.test(addressCell)) return null;
  if (isRecipientList(line, delimiter, cells)) return null;

  const email = parseAddress(addressCell);
  return email ? [{ email, name: guessName(cells, cells.indexOf(addressCell)) }] : [line.trim()];
}

/** Mail clients put a space after each delimiter; CSV files do not. */
function isRecipientList(line: string, delimiter: string, cells: readonly string[]): boolean {
  if (delimiter === '\t' || delimiter === '|') return false;
  if (cells.filter(resemblesAddress).length > 1) return true;
  // In "ada@example.com,bob" the last cell is an unfinished address.
  const [firstCell = '', ...otherCells] = cells;
  if (parseAddress(firstCell) && LOWER_CASE_WORD.test(otherCells.join(delimiter))) return true;
  const hasSpacedDelimiter = splitFields(line, delimiter)
    .slice(1)
    .some((cell) => cell.startsWith(' '));
  return hasSpacedDelimiter && (delimiter === ';' || cells.length > 2);
}

/** Takes the first text cell, and the next one too when the two are a first and a last name. */
function guessName(cells: readonly string[], addressIndex: number): string | null {
  const isName = (cell: string): boolean => NAME_CELL.test(cell) && LETTER.test(cell);
  const cellsBefore = cells.slice(0, addressIndex).filter(isName);
  const [firstCell = '', secondCell = ''] =
    cellsBefore.length > 0 ? cellsBefore : cells.filter(isName);
  return cleanName(firstCell.includes(' ') ? firstCell : `${firstCell} ${secondCell}`);
}
