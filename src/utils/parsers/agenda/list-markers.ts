import type { ListLine } from './types';

const MARKDOWN_HEADING = /^#{1,6}\s+/;
const QUOTE_PREFIX = /^(?:> ?){1,5}(?![\d=$£€])/;
// Word copies its bullets as "o", "§", "Ø", "ü", "v" or a private-use character of a symbol font.
const BULLET =
  /^(?:[•◦▪▫■□●○◆◇►▶▸‣⁃∙·➢➤➔→✓✔✅☐☑☒❖\uf000-\uf0ff]\ufe0f?\s*|[-*+–—]\s+|[-*–](?=\p{L})|[o§Øüv] ?\t\s*|o (?=\p{Lu})|[-*+]$)/u;
const CHECKBOX = /^\[[ xX]?\]\s+/;
const NUMBER =
  /^(?:(?:item|topic|punto|point|tema) (?:n[°º.o] ?)?\d{1,3}(?: ?[.:)–—-]\s+| ?\t)|\(\d{1,3}\)\s+|\[\d{1,3}\]\s+|\d{1,3}(?:[.)]-|[.°º]?\)|\.[°º]|[.:/])(?:\s+|$|(?=\p{L}{2}))|\d{1,2}(?:[a-z][.)]|\([a-z]\)|\.[a-z]\.?)\s+|\d{1,2}(?:\.\d{1,2}){1,3}[.)]\s+|\d{1,3} [–—-] (?!\d)|\d{1,3}[、．）]\s*|\d\ufe0f?\u20e3\s*|[①-⑳]\s*)/iu;
const LETTER = /^(?:\(?(?:[a-zA-Z]|[ivx]{2,6}|[IVX]{2,6})\)|[IVX]{2,6}\.|[ivx]{2,6}\.)\s+/;
// These also start titles ("A. Smith's report", "2.5 million grant", "3 new hires").
const AMBIGUOUS_LABEL =
  /^(?:([a-zA-Z])\.|([IVX]{1,6})(?: [–—-])?|(\d{1,2}(?:\.\d{1,2}){0,3})[°º]?)\s+/;
const LEADING_LABEL = /^\(?(\d{1,3}(?:\.\d{1,2}){0,3}|[a-zA-Z]{1,6})(?=[\s.)°º]|$)/;
const ROMAN_NUMERALS = 'I II III IV V VI VII VIII IX X XI XII XIII XIV XV'.split(' ');

/** Separates each line's bullet, number, letter or Markdown heading marker from its text. */
export function parseListLines(lines: readonly string[]): ListLine[] {
  const unnumberedLines = lines.map(removeBullet);
  const labels = new Set(unnumberedLines.map(({ text }) => LEADING_LABEL.exec(text)?.[1] ?? ''));
  return unnumberedLines.map((line) => removeNumber(line, labels));
}

function removeBullet(line: string): ListLine {
  const text = line.trim().replace(QUOTE_PREFIX, '');
  if (MARKDOWN_HEADING.test(text) && !text.includes('\t')) {
    return { text: text.replace(MARKDOWN_HEADING, ''), marker: 'heading' };
  }
  const content = text.replace(BULLET, '').replace(CHECKBOX, '');
  // Leading tabs of a line without a marker can be empty spreadsheet cells.
  if (content === line.trim()) return { text: line.trimEnd().replace(/^ /, ''), marker: null };
  return { text: content, marker: content === text ? null : 'bullet' };
}

function removeNumber(line: ListLine, labels: ReadonlySet<string>): ListLine {
  const text = line.text.trimStart();
  const match = NUMBER.exec(text) ?? LETTER.exec(text) ?? matchSequenceLabel(text, labels);
  return match ? { text: text.slice(match[0].length), marker: 'number' } : line;
}

function matchSequenceLabel(text: string, labels: ReadonlySet<string>): RegExpExecArray | null {
  const match = AMBIGUOUS_LABEL.exec(text);
  // A number before a tab is a spreadsheet cell, which may be a duration.
  if (!match || (match[3] !== undefined && /^\d+ ?\t/.test(text))) return null;
  const label = match[1] ?? match[2] ?? match[3] ?? '';
  const isInSequence = /\d/.test(label)
    ? isInNumberSequence(label, labels)
    : isInLetterSequence(label, labels);
  return isInSequence ? match : null;
}

function isInLetterSequence(label: string, labels: ReadonlySet<string>): boolean {
  if (label === 'a' || label === 'i') return true;
  const romanIndex = ROMAN_NUMERALS.indexOf(label.toUpperCase());
  const neighbors = [-1, 1].flatMap((offset) => {
    const numeral = romanIndex < 0 ? undefined : ROMAN_NUMERALS[romanIndex + offset];
    const letter = String.fromCharCode(label.charCodeAt(0) + offset);
    return numeral === undefined ? [letter] : [letter, numeral];
  });
  return neighbors.some((neighbor) => labels.has(neighbor) || labels.has(neighbor.toLowerCase()));
}

function isInNumberSequence(label: string, labels: ReadonlySet<string>): boolean {
  const lastDotIndex = label.lastIndexOf('.');
  const prefix = label.slice(0, lastDotIndex + 1);
  const lastPart = label.slice(lastDotIndex + 1);
  const hasSibling = (value: number) =>
    labels.has(`${prefix}${value}`) || (prefix === '' && labels.has(`0${value}`));
  if (prefix !== '' && /^0\d/.test(lastPart)) return false;
  if (lastPart === '0') return labels.has(`${parseInt(label, 10) + 1}.0`) || labels.has('1.0');
  if (Number(lastPart) > 1) return hasSibling(1) && hasSibling(Number(lastPart) - 1);
  const parent = prefix.slice(0, -1);
  return hasSibling(2) || (prefix !== '' && (labels.has(parent) || labels.has(`${parent}.0`)));
}
