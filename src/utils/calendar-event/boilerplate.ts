import { classifyLine, type LineKind } from './boilerplate-lines';

const GOOGLE_DELIMITER = /^-::~[:~]{10,}-$/;
// Teams, and Zoom's calendar add-ins, draw these lines around their block.
const PROVIDER_SEPARATOR = /^(?:_{32}|_{60,}|─{10}|[~=]{20,}|\.{100,})$/;

interface Line {
  readonly text: string;
  readonly kind: LineKind;
}

interface SeparatedNotes {
  readonly userText: string;
  readonly boilerplate: string;
}

/**
 * Separate the blocks that Teams, Meet, Zoom and Webex add to `notes` from the user's text.
 * An unrecognized line is the user's, except between Google's two delimiters.
 */
export function removeBoilerplate(notes: string): SeparatedNotes {
  const lines = notes
    .split('\n')
    .map((text) => ({ text: text.trimEnd(), kind: classifyLine(text) }));
  const removedLines = new Set([...findGoogleBlocks(lines), ...findProviderBlocks(lines)]);
  const userLines = lines.filter((line) => !removedLines.has(line));
  return {
    userText: joinLines(userLines)
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
    boilerplate: joinLines([...removedLines]),
  };
}

function joinLines(lines: readonly Line[]): string {
  return lines.map(({ text }) => text).join('\n');
}

function findGoogleBlocks(lines: readonly Line[]): Line[] {
  const indexes = lines.flatMap(({ text }, index) =>
    GOOGLE_DELIMITER.test(text.trim()) ? index : [],
  );
  return indexes.flatMap((start, delimiterIndex) =>
    delimiterIndex % 2 === 0 ? lines.slice(start, (indexes[delimiterIndex + 1] ?? start) + 1) : [],
  );
}

function findProviderBlocks(lines: readonly Line[]): Line[] {
  const blocks: Line[][] = [];
  let hasFoundBlock = false;
  for (let start = 0; start < lines.length; start += 1) {
    const kind = lines[start]?.kind;
    // A footer resumes a block that an unrecognized line interrupted.
    if (kind !== 'opening' && !(kind === 'footer' && hasFoundBlock)) continue;
    const end = findBlockEnd(lines, start);
    const block = lines.slice(start, end + 1);
    // Without a link or a second line, "Microsoft Teams" can be a topic.
    if (hasFoundBlock || end > start || /https?:/.test(joinLines(block))) {
      blocks.push(block, findSeparator(lines, start, -1), findSeparator(lines, end, 1));
      hasFoundBlock = true;
    }
    start = end;
  }
  return blocks.flat();
}

/** Return the index of the last provider line of the block that begins at `start`. */
function findBlockEnd(lines: readonly Line[], start: number): number {
  let end = start;
  for (let index = start + 1; index < lines.length; index += 1) {
    const line = lines[index];
    if (!line || line.kind === 'text') break;
    if (line.kind === 'blank' || line.kind === 'separator') continue;
    if (line.kind === 'value' && !isIntroducedValue(lines.slice(end, index))) break;
    end = index;
  }
  return end;
}

/** Check whether a value belongs to `previous`, the provider line above it, across `gap`. */
function isIntroducedValue([previous, ...gap]: readonly Line[]): boolean {
  if (previous?.kind === 'footer' || gap.some(({ kind }) => kind === 'separator')) return false;
  return gap.length === 0 || previous?.kind !== 'value';
}

/** Return the provider's separator line next to `edgeIndex`, skipping blank lines. */
function findSeparator(lines: readonly Line[], edgeIndex: number, direction: 1 | -1): Line[] {
  let index = edgeIndex + direction;
  while (lines[index]?.kind === 'blank') index += direction;
  const line = lines[index];
  return line && PROVIDER_SEPARATOR.test(line.text.trim()) ? [line] : [];
}
