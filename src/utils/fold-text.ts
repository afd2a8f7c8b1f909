import { compareText } from './text';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[‘’ʼ´`]/g;

/** Returns a comparison key that ignores case, accents and the style of apostrophes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'");
}

/** Returns a predicate for text that contains the trimmed `query`, both compared as folded. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const foldedQuery = foldText(query.trim());
  return (text) => foldText(text).includes(foldedQuery);
}

export function sortByFoldedText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, key: foldText(getText(item)) }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ item }) => item);
}
