import { classifyLine, type LineKind } from './boilerplate-lines';

const GOOGLE_DELIMITER = /^-::~[:~]{10,}-$/;
// Teams, and Zoom's calendar add-ins, draw these lines around their block.
const PROVIDER_SEPARATOR = /^(?:_{32}|_{60,}|─{10}|[~=]{20,}|\.{100,})$/;

const TEAMS_OUTER_SEPARATOR = /^_{60,}$/;

interface Line {
  readonly text: string;
  readonly kind: LineKind;
}

interface SeparatedNotes {
  readonly userText: string;
  readonly boilerplate: string;
}

/**
 * Separates the blocks that Teams, Meet, Zoom and Webex add to `notes` from the user's text.
 * An unrecognized line is the user's, except between Google's two delimiters.
 */
export function removeBoilerplate(notes: string): SeparatedNotes {
  const lines = notes
    .split('\n')
    .map((text) => ({ text: text.trimEnd(), kind: classifyLine(text) }));
  const removedLines = new Set([...findGoogleBlocks(lines), ...findProviderBlocks(lines)]);
  const userLines = lines.filter((line) => !removedLines.has(line));
  return {
    userText: joinLineTexts(userLines)
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
    boilerplate: joinLineTexts([...removedLines]),
  };
}

function joinLineTexts(lines: readonly Line[]): string {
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
  let isInsideSeparators = false;
  for (let start = 0; start < lines.length; start += 1) {
    const line = lines[start];
    if (!line || !canStartBlock(line, isInsideSeparators, blocks.length > 0)) continue;
    const end = findBlockEnd(lines, start);
    const block = lines.slice(start, end + 1);
    // Without a link or a second line, "Microsoft Teams" can be a topic.
    if (isInsideSeparators || end > start || hasLink(line)) {
      const separatorAbove = findSeparator(lines, start, -1);
      const separatorBelow = findSeparator(lines, end, 1);
      blocks.push(block, separatorAbove, separatorBelow);
      isInsideSeparators =
        (isInsideSeparators || separatorAbove.length > 0) && separatorBelow.length === 0;
    }
    start = end;
  }
  return blocks.flat();
}

/** Besides an opening, a label or footer resumes a block that an unrecognized line interrupted. */
function canStartBlock(line: Line, isInsideSeparators: boolean, hasEarlierBlock: boolean): boolean {
  if (line.kind === 'footer') return isInsideSeparators || (hasEarlierBlock && hasLink(line));
  return line.kind === 'opening' || (line.kind === 'label' && isInsideSeparators);
}

function hasLink({ text }: Line): boolean {
  return /https?:/.test(text);
}

/** Returns the index of the last provider line of the block that begins at `start`. */
function findBlockEnd(lines: readonly Line[], start: number): number {
  let end = start;
  for (let index = start + 1; index < lines.length; index += 1) {
    const line = lines[index];
    if (!line || TEAMS_OUTER_SEPARATOR.test(line.text)) break;
    if (line.kind === 'blank' || line.kind === 'separator') continue;
    if (!continuesBlock(line, lines.slice(end, index))) break;
    end = index;
  }
  return end;
}

/** Whether `line` follows from `previous`, the last provider line above it, across `gap`. */
function continuesBlock(line: Line, [previous, ...gap]: readonly Line[]): boolean {
  if (line.kind === 'opening' || line.kind === 'label' || line.kind === 'footer') return true;
  if (line.kind === 'text' || gap.some(({ kind }) => kind === 'separator')) return false;
  if (previous?.kind === 'opening' || previous?.kind === 'detail') return true;
  if (line.kind === 'detail') return false;
  return previous?.kind === 'label' || (previous?.kind === 'value' && gap.length === 0);
}

/** Returns the provider's separator line next to `edgeIndex`, skipping blank lines. */
function findSeparator(lines: readonly Line[], edgeIndex: number, direction: 1 | -1): Line[] {
  let index = edgeIndex + direction;
  while (lines[index]?.kind === 'blank') index += direction;
  const line = lines[index];
  return line && PROVIDER_SEPARATOR.test(line.text.trim()) ? [line] : [];
}
