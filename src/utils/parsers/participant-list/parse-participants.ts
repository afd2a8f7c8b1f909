import type { Schemas } from '@/api/types';
import { mergePeopleByEmail } from '@/utils/person';

import { splitCleanLines } from './clean-text';
import type { Entry } from './entry';
import { parseRecipients } from './parse-recipients';
import { parseHeader, parseHeaderlessRow, parseRow, type TableHeader } from './parse-table';

export interface ParsedParticipants {
  /** In order of first appearance, one per normalized address. */
  readonly participants: Schemas['Person'][];
  /** The text of each entry that has no valid address. */
  readonly invalidEntries: string[];
}

/** Parses recipients that were typed, or pasted from a mail client or a spreadsheet. */
export function parseParticipants(text: string): ParsedParticipants {
  const entries = parseLines(splitCleanLines(text));
  return {
    participants: mergePeopleByEmail(entries.filter((entry) => typeof entry !== 'string')),
    invalidEntries: [...new Set(entries.filter((entry) => typeof entry === 'string'))],
  };
}

function parseLines(lines: readonly string[]): Entry[] {
  let header: TableHeader | null = null;
  return lines.flatMap((line) => {
    const nextHeader = parseHeader(line);
    if (nextHeader) {
      header = nextHeader;
      return [];
    }
    return (header && parseRow(line, header)) ?? parseHeaderlessRow(line) ?? parseRecipients(line);
  });
}
