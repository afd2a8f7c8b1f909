import { toCalendarDate, type CalendarDate } from '@/utils/calendar-date';

/** An item of a list that is drawn as one card per day. */
export interface DayRow<Item> {
  readonly item: Item;
  /** Null for an undated item. */
  readonly day: CalendarDate | null;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** Marks where each run of items on the same local date starts and ends. */
export function buildDayRows<Item extends { readonly startsAt: string | null }>(
  items: readonly Item[],
): DayRow<Item>[] {
  const days = items.map(({ startsAt }) => startsAt && toCalendarDate(new Date(startsAt)));
  return items.map((item, index) => ({
    item,
    day: days[index] ?? null,
    isFirst: days[index] !== days[index - 1],
    isLast: days[index] !== days[index + 1],
  }));
}
