import { splitCleanLines } from './clean-text';
import type { Entry, ParsedParticipant } from './entry';
import { parseRecipients } from './parse-recipients';
import { parseHeader, parseHeaderlessRow, parseRow, type TableHeader } from './parse-table';

export interface ParsedParticipants {
  /** In order of first appearance, one per normalized address. */
  readonly participants: ParsedParticipant[];
  /** The text of each entry that has no valid address. */
  readonly invalidEntries: string[];
}

/** Parses recipients that were typed, or pasted from a mail client or a spreadsheet. */
export function parseParticipants(text: string): ParsedParticipants {
  const entries = parseLines(splitCleanLines(text));
  return {
    participants: mergeDuplicates(entries.filter((entry) => typeof entry !== 'string')),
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

function mergeDuplicates(participants: readonly ParsedParticipant[]): ParsedParticipant[] {
  const namesByEmail = new Map<string, string | null>();
  for (const { email, name } of participants) {
    namesByEmail.set(email, namesByEmail.get(email) ?? name);
  }
  return [...namesByEmail].map(([email, name]) => ({ email, name }));
}
