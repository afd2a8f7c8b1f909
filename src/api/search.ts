import { createResource } from './resource';
import type { Schemas } from './types';

const PAGE_SIZE = 30;

export function getSearchResource(text: string, kind: Schemas['SearchResultKind'] | undefined) {
  return createResource('/search', {
    query: { q: text, kind, limit: PAGE_SIZE },
    isTransient: true,
  });
}
