import type { Schemas } from '@/api/types';

/** A defeated motion counts as a decision; a withdrawn one does not. */
export function listDecisions(notes: readonly Schemas['Note'][]): Schemas['Note'][] {
  return notes.filter(({ kind, motion }) => kind === 'decision' && motion?.outcome !== 'withdrawn');
}
