import type { Schemas } from '@/api/types';

/** The items that users wrote. A follow-up generates those of the other kinds. */
export function listRegularItems({ agendaItems }: Schemas['Meeting']): Schemas['AgendaItem'][] {
  return agendaItems.filter(({ kind }) => kind === 'regular');
}
