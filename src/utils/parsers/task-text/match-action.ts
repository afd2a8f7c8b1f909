import { foldAligned } from './fold-aligned';
import type { Grammar, RewriteRule } from './grammar';

export interface Action {
  readonly text: string;
  readonly grammar: Grammar;
  /** True for a negation or a state, such as "will be away". */
  readonly isStatement: boolean;
}

const PREFIX_LENGTH = 80;
const LOWER_CASE_WORD = /^\p{Ll}+(?= |$)/u;

/** Folds the start of `text`, which is all that patterns anchored with `^` need. */
export function foldPrefix(text: string): string {
  return foldAligned(text.slice(0, PREFIX_LENGTH));
}

/** Matches the words after a subject, such as "will book the hall", in the first grammar that fits. */
export function matchAction(predicate: string, grammars: readonly Grammar[]): Action | null {
  for (const grammar of grammars) {
    const text =
      removeAuxiliary(predicate, grammar) ??
      applyFirstRule(predicate, grammar.pronominalVerbRules) ??
      convertFutureTense(predicate, grammar, grammar === grammars[0]);
    if (text !== null) {
      return { text, grammar, isStatement: grammar.nonAction.test(foldPrefix(text)) };
    }
  }
  return null;
}

function removeAuxiliary(predicate: string, grammar: Grammar): string | null {
  const auxiliary = grammar.auxiliary.exec(foldPrefix(predicate))?.[0];
  if (!auxiliary) return null;
  const text = predicate.slice(auxiliary.length);
  return grammar.action.test(foldPrefix(text)) ? text : null;
}

function convertFutureTense(
  predicate: string,
  { futureTense }: Grammar,
  isPreferredLanguage: boolean,
): string | null {
  const verb = LOWER_CASE_WORD.exec(predicate)?.[0];
  if (!futureTense || !verb) return null;
  if (!isPreferredLanguage && !futureTense.languageEvidence.test(predicate)) return null;
  const infinitive = applyFirstRule(verb, futureTense.infinitiveRules);
  return infinitive && infinitive + predicate.slice(verb.length);
}

function applyFirstRule(text: string, rules: readonly RewriteRule[]): string | null {
  const rule = rules.find(([pattern]) => pattern.test(text));
  return rule ? text.replace(rule[0], rule[1]) : null;
}
