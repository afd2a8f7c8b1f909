import { Parser } from 'htmlparser2';

import { unwrapLink } from './links';

// Plain-text notes contain "<https://…>" and "<ada@example.com>", which this does not match.
const HTML_TAG = /<\/(?:html|body|p|div|span|a|b|i|u|strong|em|li|[ou]l|table|h[1-6])>|<br ?\/?>/i;
const NON_TAG_BRACKET = /<(?=(?:https?|tel|mailto|sip):|[\w.+-]{1,64}@)/gi;
const BLOCK_TAG = /^(?:p|div|li|[ou]l|tr|table|h[1-6]|blockquote|pre|hr)$/;
const HIDDEN_TAG = /^(?:style|script|title)$/;
const LINE_STRUCTURE_TAG = /<(?:br|p|div|tr)\b/i;
// htmlparser2 takes time proportional to the nesting depth for each tag, so the depth is bounded.
const MAX_DEPTH = 200;
const CHUNK_LENGTH = 1000;

/** Returns `notes` as plain text with `\n` line breaks, converting it if it is HTML. */
export function convertNotesToText(notes: string): string {
  const text = notes.replace(/\r\n?/g, '\n');
  if (!HTML_TAG.test(text)) return text;
  // Google Calendar mixes inline tags with significant line breaks, and appends a plain-text block.
  const isDocument = /<(?:html|body)[\s>]/i.test(text) && LINE_STRUCTURE_TAG.test(text);
  const writer = new PlainTextWriter(!isDocument);
  const parser = new Parser({
    onopentag: (name, attributes) => writer.openTag(name, attributes.href),
    onclosetag: (name) => writer.closeTag(name),
    ontext: (content) => writer.writeText(content),
  });
  const html = text.replace(NON_TAG_BRACKET, '&lt;');
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
    if (writer.depth > MAX_DEPTH) {
      parser.end();
      parser.reset();
    }
  }
  parser.end();
  return writer.getText();
}

class PlainTextWriter {
  depth = 0;
  private readonly parts: string[] = [];
  /** For each open list, the number of its last item, or null if it is unordered. */
  private readonly listCounters: (number | null)[] = [];
  private link: { url: string; firstPartIndex: number } | null = null;
  private hasLineContent = false;
  private isHidden = false;
  private isFirstCell = true;

  constructor(private readonly keepsLineBreaks: boolean) {}

  openTag(name: string, href: string | undefined): void {
    this.depth += 1;
    if (HIDDEN_TAG.test(name)) this.isHidden = true;
    if (name === 'br' || (BLOCK_TAG.test(name) && this.hasLineContent)) this.endLine();
    if (name === 'ol' || name === 'ul') this.listCounters.push(name === 'ol' ? 0 : null);
    if (name === 'li') this.writeListMarker();
    if (name === 'tr') this.isFirstCell = true;
    if (name === 'td' || name === 'th') this.startCell();
    if (name === 'a' && href && /^https?:/i.test(href)) {
      this.link = { url: href, firstPartIndex: this.parts.length };
    }
  }

  closeTag(name: string): void {
    this.depth -= 1;
    if (HIDDEN_TAG.test(name)) this.isHidden = false;
    if (name === 'ol' || name === 'ul') this.listCounters.pop();
    if (name === 'a') this.writeLinkTarget();
    if (BLOCK_TAG.test(name) && this.hasLineContent) this.endLine();
  }

  writeText(content: string): void {
    if (this.isHidden) return;
    const text = content.replace(this.keepsLineBreaks ? /[^\S\n]+/g : /\s+/g, ' ');
    if (!this.hasLineContent && text.trim() === '') return;
    this.parts.push(this.hasLineContent ? text : text.replace(/^ /, ''));
    this.hasLineContent = !text.endsWith('\n');
  }

  getText(): string {
    return this.parts.join('').replace(/ {2,}/g, ' ');
  }

  private endLine(): void {
    this.parts.push('\n');
    this.hasLineContent = false;
  }

  private startCell(): void {
    if (!this.isFirstCell) {
      // Outlook wraps the content of each cell in a paragraph, which must not end the row.
      if (this.parts.at(-1) === '\n') this.parts.pop();
      this.parts.push('\t');
    }
    this.isFirstCell = false;
    this.hasLineContent = false;
  }

  private writeListMarker(): void {
    const counter = this.listCounters.pop() ?? null;
    this.listCounters.push(counter === null ? null : counter + 1);
    this.parts.push(counter === null ? '- ' : `${counter + 1}. `);
  }

  private writeLinkTarget(): void {
    if (!this.link) return;
    const { url, firstPartIndex } = this.link;
    const label = this.parts.slice(firstPartIndex).join('').trim();
    if (label !== url && label !== unwrapLink(url)) this.writeText(` <${url}>`);
    this.link = null;
  }
}
