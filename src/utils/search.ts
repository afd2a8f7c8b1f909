import type { Schemas } from '@/api/types';
import { MAX_SEARCH_QUERY_LENGTH, MAX_SEARCH_WORDS } from '@/constants/limits';

import { foldText } from './fold-text';
import { countCharacters } from './text';

const MAX_RECENT_SEARCHES = 8;

type SearchResult = Schemas['SearchResult'];

export function normalizeQuery(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the limit that a normalized query exceeds, if any. */
export function findExceededLimit(query: string) {
  if (countCharacters(query) > MAX_SEARCH_QUERY_LENGTH) {
    return { unit: 'characters', limit: MAX_SEARCH_QUERY_LENGTH } as const;
  }
  if (query.split(' ').length > MAX_SEARCH_WORDS) {
    return { unit: 'words', limit: MAX_SEARCH_WORDS } as const;
  }
  return null;
}

export function addRecentSearch(recentSearches: readonly string[], query: string): string[] {
  const others = recentSearches.filter((other) => foldText(other) !== foldText(query));
  return [query, ...others].slice(0, MAX_RECENT_SEARCHES);
}

/** The server sorts by meeting, so a group is a run of results with the same meeting. */
export function isSameGroup(result: SearchResult, other: SearchResult | undefined): boolean {
  return other !== undefined && result.meeting?.id === other.meeting?.id;
}

export function splitSnippet({ text, matches }: Schemas['Snippet']) {
  const boundaries = [0, ...matches.flatMap(({ start, end }) => [start, end])];
  return boundaries
    .map((start, index) => ({
      start,
      text: text.slice(start, boundaries[index + 1]),
      isMatch: index % 2 === 1,
    }))
    .filter((part) => part.text !== '');
}

/** The screen that shows the result's source, with the parameters that scroll to it. */
export function getResultRoute({ id, kind, meeting, taskStatus }: SearchResult) {
  if (taskStatus || !meeting) return { name: 'Task', params: { taskId: id } } as const;
  const meetingId = meeting.id;
  switch (kind) {
    case 'minutes':
      return { name: 'Minutes', params: { meetingId } } as const;
    case 'meeting':
      return { name: 'Meeting', params: { meetingId } } as const;
    case 'agendaItem':
      return { name: 'Meeting', params: { meetingId, agendaItemId: id } } as const;
    default:
      return { name: 'Meeting', params: { meetingId, noteId: id } } as const;
  }
}
