import type { Grammar } from './grammar';
import { type Action, foldPrefix, matchAction } from './match-action';
import { matchMention, matchName, type NameIndex, type NameMatch } from './name-index';
import { trimLeadingSeparators } from './title';

export interface Subject {
  /** Null for the author and for a name that several participants share. */
  readonly email: string | null;
  /** The text without the subject and its auxiliary. */
  readonly text: string;
  /** The language that the auxiliary or the verb identifies. */
  readonly grammar?: Grammar;
  readonly isAssignment: boolean;
}

const CONJUNCTION = /^(?: (?:and|y|e|ed|et|[&+]) |\/|,? (?=@))/;
// "Sam: ..." also records who spoke, so on its own it assigns nothing.
const SPEAKER_SEPARATOR = /^ ?(?::|[-–—] )/;
// The rest of "Sam to Priya: thank you".
const ADDRESSEE = /^\p{L}+:\s/u;

/** Matches the person at the start of `text`: "Sam to", "@sam", "Sam:", "Sam and Priya will", "I'll". */
export function extractSubject(
  text: string,
  grammars: readonly Grammar[],
  nameIndex: NameIndex,
): Subject | null {
  const person = matchPerson(text, 0, nameIndex);
  if (!person) return extractFirstPerson(text, grammars);

  const isMention = text.startsWith('@');
  const end = findSubjectEnd(text, person.end, nameIndex);
  // A task has one owner, so the title keeps the names of joint subjects.
  const isJoint = end > person.end;
  const predicate = trimLeadingSeparators(text.slice(end));
  const action = matchAction(predicate, grammars);
  if (action && !ADDRESSEE.test(action.text)) {
    return buildSubject(person.email, action, text, isJoint);
  }
  if (!isMention && !SPEAKER_SEPARATOR.test(text.slice(end))) return null;
  return { email: person.email, text: isJoint ? text : predicate, isAssignment: isMention };
}

function matchPerson(text: string, start: number, nameIndex: NameIndex): NameMatch | null {
  return matchMention(text, start, nameIndex) ?? matchName(text, start, nameIndex);
}

function findSubjectEnd(text: string, personEnd: number, nameIndex: NameIndex): number {
  const conjunction = CONJUNCTION.exec(text.slice(personEnd))?.[0];
  const nextPerson = conjunction && matchPerson(text, personEnd + conjunction.length, nameIndex);
  return nextPerson ? nextPerson.end : personEnd;
}

function extractFirstPerson(text: string, grammars: readonly Grammar[]): Subject | null {
  const foldedPrefix = foldPrefix(text);
  for (const grammar of grammars) {
    const pronoun = grammar.firstPerson.exec(foldedPrefix)?.[0];
    if (pronoun === undefined) continue;
    const action = matchAction(text.slice(pronoun.length).trimStart(), [grammar]);
    if (action) return buildSubject(null, action, text, false);
  }
  return null;
}

function buildSubject(
  email: string | null,
  action: Action,
  text: string,
  isJoint: boolean,
): Subject {
  return {
    email,
    text: isJoint || action.isStatement ? text : action.text,
    grammar: action.grammar,
    isAssignment: !action.isStatement,
  };
}
