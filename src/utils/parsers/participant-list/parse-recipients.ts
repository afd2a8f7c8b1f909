import { cleanName, type Entry, parseAddress, resemblesAddress, splitFields } from './entry';

const TOKEN = /(?<!\\)"(?:[^"\\]|\\.){0,500}"|<[^<>]{0,300}>|\([^()]{0,300}\)|[^\s<(:]+/g;
const NAME_BEFORE_BRACKET = /^([^<>@"]+)</;
const COMMENT = /^\([^@]*\)$/;

/** Parses one line of recipients, as in the To field of a mail client. */
export function parseRecipients(line: string): Entry[] {
  const segments = splitFields(line, ';\t|');
  const hasSemicolons = segments.length > 1;
  return segments.flatMap((segment) => splitAtCommas(segment, hasSemicolons)).flatMap(parseField);
}

/** Splits `segment` at the commas between recipients, but not the one in "Okafor, Ada". */
function splitAtCommas(segment: string, hasSemicolons: boolean): string[] {
  const parts = splitFields(segment, ',');
  const isOneRecipient =
    hasSemicolons &&
    !parts.slice(0, -1).some(resemblesAddress) &&
    (segment.includes('<') || !resemblesAddress(segment));
  if (isOneRecipient) return [segment];

  const fields: string[] = [];
  for (const part of parts) {
    const previousField = fields[fields.length - 1] ?? '';
    fields.push(isLastNameOf(previousField, part) ? `${fields.pop()},${part}` : part);
  }
  return fields;
}

function isLastNameOf(field: string, nextField: string): boolean {
  const lastName = field.trim();
  const firstName = NAME_BEFORE_BRACKET.exec(nextField)?.[1]?.trim();
  if (!lastName || !firstName || resemblesAddress(lastName) || lastName.includes('<')) return false;
  // "Finance Team, Ada Okafor <...>" is two recipients.
  return !lastName.includes(' ') || !firstName.includes(' ');
}

/** Parses text without delimiters: addresses, each with the name before it or after it. */
function parseField(field: string): Entry[] {
  const entries: Entry[] = [];
  const tokens = [...field.matchAll(TOKEN)];
  let offset = 0;
  tokens.forEach((token, index) => {
    const end = token.index + token[0].length;
    const textBefore = field.slice(offset, token.index);
    if (isAddressToken(token[0], tokens[index + 1]?.[0])) {
      entries.push(buildEntry(textBefore, token[0]));
      offset = end;
    } else if (offset > 0 && token.index - offset <= 1 && COMMENT.test(token[0])) {
      nameLastEntry(entries, token[0]);
      offset = end;
    }
  });
  const remainder = field.slice(offset).trim();
  const isParsed = !cleanName(remainder) || remainder === '.' || nameLastEntry(entries, remainder);
  return isParsed ? entries : [...entries, remainder];
}

function isAddressToken(token: string, nextToken = ''): boolean {
  if (token.startsWith('<')) return true;
  // A display name can resemble an address: "Example.com <news@example.com>".
  if (nextToken.startsWith('<')) return !/^["']/.test(token) && parseAddress(token) !== null;
  return token !== '@' && resemblesAddress(token);
}

function buildEntry(nameText: string, addressText: string): Entry {
  const email = parseAddress(addressText);
  if (!email) return (nameText + addressText).trim();
  const name = cleanName(nameText);
  return { email, name: name && parseAddress(name) === email ? null : name };
}

/** Gives the last entry a name if it is a participant without one, and reports whether it was. */
function nameLastEntry(entries: Entry[], nameText: string): boolean {
  const entry = entries[entries.length - 1];
  if (typeof entry !== 'object' || entry.name !== null || nameText.includes('@')) return false;
  entries[entries.length - 1] = { ...entry, name: cleanName(nameText) };
  return true;
}
