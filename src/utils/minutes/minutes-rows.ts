import type { Schemas } from '@/api/types';

export type MinutesRow =
  | { readonly type: 'heading'; readonly text: string }
  | { readonly type: 'paragraph'; readonly paragraph: Schemas['MinutesParagraph'] }
  | { readonly type: 'tableHeader' | 'task'; readonly cells: Schemas['MinutesTaskRow'] };

/** Flattens the document's sections into the rows of a virtualized list. */
export function listMinutesRows(sections: readonly Schemas['MinutesSection'][]): MinutesRow[] {
  return sections.flatMap(({ heading, paragraphs, table }): MinutesRow[] => [
    { type: 'heading', text: heading },
    ...paragraphs.map((paragraph) => ({ type: 'paragraph', paragraph }) as const),
    ...(table ? listTableRows(table) : []),
  ]);
}

function listTableRows({ header, rows }: Schemas['MinutesTaskTable']): MinutesRow[] {
  return [
    { type: 'tableHeader', cells: header },
    ...rows.map((cells) => ({ type: 'task', cells }) as const),
  ];
}
