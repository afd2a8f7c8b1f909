import { createTextMatcher } from '@/utils/fold-text';

const MAX_SUGGESTION_COUNT = 12;

/** Returns the names that contain `typedText`, or none once it is a complete name. */
export function suggestPresenters(names: readonly string[], typedText: string): string[] {
  if (names.includes(typedText)) return [];
  const matches = [...new Set(names)].filter(createTextMatcher(typedText));
  return matches.slice(0, MAX_SUGGESTION_COUNT);
}
