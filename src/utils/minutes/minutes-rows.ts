import type { Schemas } from '@/api/types';

export type MinutesRow =
  | { readonly type: 'heading'; readonly text: string }
  | { readonly type: 'paragraph'; readonly paragraph: Schemas['MinutesParagraph'] }
  | {
      readonly type: 'tableHeader' | 'task';
      readonly cells: Schemas['MinutesTaskRow'];
      /** Whether any due date of the row's table states its year. */
      readonly hasYear: boolean;
    };

const YEAR_PATTERN = /\d{4}/;

/** Flattens the document's sections into the rows of a virtualized list. */
export function listMinutesRows(sections: readonly Schemas['MinutesSection'][]): MinutesRow[] {
  return sections.flatMap(({ heading, paragraphs, table }): MinutesRow[] => [
    { type: 'heading', text: heading },
    ...paragraphs.map((paragraph) => ({ type: 'paragraph', paragraph }) as const),
    ...(table ? listTableRows(table) : []),
  ]);
}

function listTableRows({ header, rows }: Schemas['MinutesTaskTable']): MinutesRow[] {
  const hasYear = rows.some(({ due }) => YEAR_PATTERN.test(due));
  return [
    { type: 'tableHeader', cells: header, hasYear },
    ...rows.map((cells) => ({ type: 'task', cells, hasYear }) as const),
  ];
}
