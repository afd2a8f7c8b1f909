import { foldText } from '@/utils/fold-text';

import { GIVEN_NAMES, HONORIFICS, NAME_PARTICLES, ROLES, TOPIC_WORDS } from './name-words';

const MAX_LIST_LENGTH = 80;
const MAX_NAME_WORD_COUNT = 5;
const NAME_SEPARATOR = /, | ?[&/+] ?| (?:and|et|y|e) /;
const NAME_WORD = /^(?:(?:\p{Lu}\.){1,3}|(?:d['’]|al-)?\p{Lu}[\p{L}\p{M}'’-]{0,30}\.?)$/u;
const INITIAL = /^\p{Lu}\./u;
const ACRONYM = /^\p{Lu}{2,}s?$/u;
const ABSTRACT_NOUN = /...(?:tions?|sions?|ments|ities|ology|cion|zione|ness)$/;

/** Whether `text` has the form of one or more names or roles. */
export function isPersonList(text: string): boolean {
  return text.length <= MAX_LIST_LENGTH && text.split(NAME_SEPARATOR).every(isPerson);
}

/** Whether `text` has a role, an honorific, an initial or a common given name. */
export function hasKnownPerson(text: string): boolean {
  return text.split(NAME_SEPARATOR).some((name) => isRole(name) || hasKnownPrefix(name));
}

function isRole(name: string): boolean {
  return ROLES.has(foldText(name).replace(/^(?:the |vice[ -])/, ''));
}

function hasKnownPrefix(name: string): boolean {
  const [firstWord = ''] = foldText(name).split(/[ .-]/);
  const hasSurname = name.includes(' ');
  return (
    GIVEN_NAMES.has(firstWord) || (hasSurname && (HONORIFICS.has(firstWord) || INITIAL.test(name)))
  );
}

function isPerson(name: string): boolean {
  if (isRole(name)) return true;
  const words = name.split(' ').filter((word, index) => index === 0 || !NAME_PARTICLES.has(word));
  if (words.length > MAX_NAME_WORD_COUNT || !words.every((word) => NAME_WORD.test(word))) {
    return false;
  }
  // French documents write surnames in capitals.
  const isKnown = hasKnownPrefix(name);
  if (!isKnown && (words.length > 3 || words.some((word) => ACRONYM.test(word)))) return false;
  return !words.map(foldText).some(isTopicWord);
}

function isTopicWord(word: string): boolean {
  const isListed = TOPIC_WORDS.has(word) || TOPIC_WORDS.has(word.replace(/s$/, ''));
  return (isListed && !GIVEN_NAMES.has(word)) || word.endsWith("'s") || ABSTRACT_NOUN.test(word);
}
