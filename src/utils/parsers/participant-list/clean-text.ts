import { removeInvisibleCharacters } from '@/utils/text';

// Quantifiers are bounded so that an unclosed quote or bracket costs constant time.
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const QUOTED_CELL = /(?<=^|[,;\t])"(?:[^"]|""){0,500}"(?=[,;\t]|$)/gm;
const LINE_BREAK_BEFORE_BRACKETED_ADDRESS = /(?<=[\p{L}"'] ?)\n *(?=<[^\s<>@]{1,80}@)/gu;
const NESTED_MAILTO_LINK = /<mailto:[^<>]{0,300}>(?= ?>)/gi;
const MARKDOWN_MAILTO_LINK = /\[([^[\]\n]{0,200})\]\((mailto:[^\s()]{1,500})\)/gi;
const MAILTO_LINK = /mailto:([^\s<>?\])]*)(?:\?[^\s<>\]),;]*)?/gi;
const PERCENT_ENCODED_ASCII = /%([2-7][\da-f])/gi;
const LIST_MARKER = /^ *(?:[•◦▪●‣·]\s*|(?:[-*+–—>]|\(?\d{1,3}[.)]|[a-z]\))\s+|\d{1,3}\))/;
const NAME_LINE = /^[\p{L}\p{M} '’-]+$/u;
const ADDRESS_LINE = /^[^\s@,;]+@[^\s@,;]+$/;
const RECIPIENT_LABEL =
  /^ *(?:to|cc[cno]?|cci|bcc|from|para|de|da|[aà]|(?:required|optional)(?: attendees)?|attendees|participant[es]s?|partecipanti|asistentes|guests|invitees) ?:/i;

/** Splits pasted `text` into non-empty lines with ASCII separators and no markup around the addresses. */
export function splitCleanLines(text: string): string[] {
  const lines = unwrapMailtoLinks(joinWrappedLines(normalizeCharacters(text)))
    .split('\n')
    .map((line) => line.replace(LIST_MARKER, '').replace(RECIPIENT_LABEL, ''))
    .filter((line) => line.trim());
  return joinNameAndAddressLines(lines);
}

/** Joins each pair of lines into a row when the whole text alternates names and addresses. */
function joinNameAndAddressLines(lines: string[]): string[] {
  const isAlternating =
    lines.length >= 4 &&
    lines.length % 2 === 0 &&
    lines.every((line, index) => (index % 2 === 0 ? NAME_LINE : ADDRESS_LINE).test(line.trim()));
  if (!isAlternating) return lines;
  return lines.flatMap((line, index) => (index % 2 === 0 ? [`${line}\t${lines[index + 1]}`] : []));
}

function normalizeCharacters(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKC')
    .replace(LINE_BREAK, '\n')
    .replace(/[、،]/g, ',')
    .replace(/؛/g, ';')
    .replace(/[“”„«»]/g, '"');
}

function joinWrappedLines(text: string): string {
  return text
    .replace(QUOTED_CELL, (cell) => cell.replaceAll('\n', ' '))
    .replace(LINE_BREAK_BEFORE_BRACKETED_ADDRESS, ' ');
}

function unwrapMailtoLinks(text: string): string {
  return text
    .replace(NESTED_MAILTO_LINK, '')
    .replace(MARKDOWN_MAILTO_LINK, '$1 <$2>')
    .replace(MAILTO_LINK, (_link, address: string) =>
      address.replace(PERCENT_ENCODED_ASCII, (_escape, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      ),
    );
}
