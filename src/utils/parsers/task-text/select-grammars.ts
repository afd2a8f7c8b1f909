import type { Grammar } from './grammar';
import { ENGLISH_DAY_FIRST, ENGLISH_MONTH_FIRST } from './grammars/english';
import { FRENCH } from './grammars/french';
import { ITALIAN } from './grammars/italian';
import { SPANISH } from './grammars/spanish';

const MONTH_FIRST_LOCALE = /^en$|-(?:US|PH)\b/;

/** Returns every grammar, with the language of `locale` first: people write in other languages too. */
export function selectGrammars(locale: string): Grammar[] {
  const english = MONTH_FIRST_LOCALE.test(locale) ? ENGLISH_MONTH_FIRST : ENGLISH_DAY_FIRST;
  const grammars = [english, SPANISH, FRENCH, ITALIAN];
  return [
    ...grammars.filter((grammar) => locale.startsWith(grammar.language)),
    ...grammars.filter((grammar) => !locale.startsWith(grammar.language)),
  ];
}
