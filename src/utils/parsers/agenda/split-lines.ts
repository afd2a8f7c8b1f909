import { convertFullWidthCharacters, joinLines, removeInvisibleCharacters } from '@/utils/text';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// U+FFFC is the placeholder of an image in pasted rich text.
const CONTROL_CHARACTERS = /\ufffc|(?!\t)\p{Cc}/gu;
const STRAY_JOINERS = /(^|[\s!-~])[\u200c\u200d]+/g;
// Normalization takes quadratic time on a run of combining marks. UAX #15 limits a run to 30.
const EXCESS_COMBINING_MARKS = /(\p{M}{30})\p{M}+/gu;
const SPACES = /[^\S\t]+/g;
const QUOTED_CELL = /(^|\t)"((?:[^"\t]|""){1,1000})"(?=\t|$)/gm;
const CELL_ESCAPE = /""|[\r\n]/;
const MARKDOWN_LINK = /\[([^[\]]{1,300})\]\((?:https?:|mailto:|[./#])[^\s()]{0,2000}\)/g;
const MARKDOWN_EMPHASIS =
  /(^|[\s([|])(\*{1,3}|_{1,3})([^\s*_`](?:[^*_`]{0,300}[^\s*_`])?)\2(?=$|[\s)\]|:,.;])/g;
const MARKDOWN_CODE = /`([^`]{1,300})`/g;
const MARKDOWN_ESCAPE = /\\([.*_#()[\]-])(?=\s|$)/g;

/** Splits `text` into lines without invisible characters, repeated spaces or inline Markdown. */
export function splitAgendaLines(text: string): string[] {
  return convertFullWidthCharacters(text)
    .replace(QUOTED_CELL, unquoteCell)
    .split(LINE_BREAK)
    .map(cleanLine)
    .map(removeMarkdown);
}

/** Removes invisible characters from `line` and replaces each run of spaces with one space. */
export function cleanLine(line: string): string {
  return removeInvisibleCharacters(line)
    .replace(CONTROL_CHARACTERS, '')
    .replace(STRAY_JOINERS, '$1')
    .replace(EXCESS_COMBINING_MARKS, '$1')
    .replace(SPACES, ' ')
    .normalize('NFC');
}

// A quoted line without other cells, a line break or an escaped quotation mark is a quotation.
function unquoteCell(
  match: string,
  delimiter: string,
  content: string,
  offset: number,
  text: string,
): string {
  const isInRow = delimiter === '\t' || text[offset + match.length] === '\t';
  if (!isInRow && !CELL_ESCAPE.test(content)) return match;
  return delimiter + joinLines(content.replaceAll('""', '"'));
}

function removeMarkdown(line: string): string {
  return line
    .replace(MARKDOWN_LINK, '$1')
    .replace(MARKDOWN_CODE, '$1')
    .replace(MARKDOWN_EMPHASIS, '$1$3')
    .replace(MARKDOWN_ESCAPE, '$1');
}
