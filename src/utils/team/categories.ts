import type { Schemas } from '@/api/types';
import { createTextMatcher } from '@/utils/fold-text';

type Category = Schemas['Category'];

const WHITESPACE = /\s+/g;

/** Returns the name as the server stores it. */
export function normalizeCategoryName(name: string): string {
  return name.normalize('NFC').trim().replace(WHITESPACE, ' ');
}

/** Finds the category that the server would refuse `name` as a duplicate of. */
export function findCategoryByName(
  categories: readonly Category[],
  name: string,
): Category | undefined {
  const key = normalizeCategoryName(name).toLowerCase();
  return categories.find((category) => category.name.toLowerCase() === key);
}

export function searchCategories(categories: readonly Category[], query: string): Category[] {
  const isMatch = createTextMatcher(normalizeCategoryName(query));
  return categories.filter((category) => isMatch(category.name));
}
