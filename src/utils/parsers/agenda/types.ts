export interface ParsedAgendaItem {
  readonly title: string;
  readonly presenter: string | null;
  readonly minutes: number | null;
}

export interface ListLine {
  /** The line without its marker. Tabs separate spreadsheet cells. */
  readonly text: string;
  readonly marker: 'number' | 'bullet' | 'heading' | null;
}

/** An item whose `title` may still contain its timing and presenter. */
export interface AgendaRow extends ParsedAgendaItem {
  readonly hasMarker: boolean;
}
