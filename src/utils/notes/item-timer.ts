import { millisecondsInMinute } from 'date-fns/constants';

import type { Schemas } from '@/api/types';
import { MAX_MEETING_MINUTES } from '@/constants/limits';

const MAX_EARLY_START_MS = 30 * millisecondsInMinute;

export type MeetingTimes = Pick<Schemas['Meeting'], 'startsAt' | 'finishedAt'>;

/** The item that notes are written to on this device, and the time spent on each item. */
export interface ItemTimer {
  /** Null for "Other". */
  readonly itemId: string | null;
  /** In milliseconds since the epoch. */
  readonly selectedAt: number;
  /** The total of each item's earlier selections. */
  readonly spentMsByItemId: Readonly<Record<string, number>>;
}

/** Starts on the item of the latest note, which is the current one for a participant who joins late. */
export function createItemTimer(meeting: Schemas['Meeting'], now: number): ItemTimer {
  const itemId = meeting.notes.at(-1)?.agendaItemId ?? meeting.agendaItems[0]?.id ?? null;
  return { itemId, selectedAt: now, spentMsByItemId: {} };
}

/**
 * Returns the time spent on the selected item, or null outside the meeting. An item that was
 * selected in preparation, over MAX_EARLY_START_MS ahead, is timed from the scheduled start.
 */
function getSpentMs(timer: ItemTimer, meeting: MeetingTimes, now: number): number | null {
  if (meeting.finishedAt || !timer.itemId) return null;
  const scheduledStart = meeting.startsAt ? Date.parse(meeting.startsAt) : timer.selectedAt;
  const isPreparation = timer.selectedAt < scheduledStart - MAX_EARLY_START_MS;
  if (isPreparation && now < scheduledStart) return null;
  const durationMs = Math.max(0, now - (isPreparation ? scheduledStart : timer.selectedAt));
  if (durationMs > MAX_MEETING_MINUTES * millisecondsInMinute) return null;
  return durationMs + (timer.spentMsByItemId[timer.itemId] ?? 0);
}

export function getElapsedMinutes(
  timer: ItemTimer,
  meeting: MeetingTimes,
  now: number,
): number | null {
  const spentMs = getSpentMs(timer, meeting, now);
  return spentMs === null ? null : Math.floor(spentMs / millisecondsInMinute);
}

export function selectTimerItem(
  timer: ItemTimer,
  meeting: MeetingTimes,
  itemId: string | null,
  now: number,
): ItemTimer {
  const spentMs = getSpentMs(timer, meeting, now);
  const spentTime = timer.itemId && spentMs !== null ? { [timer.itemId]: spentMs } : {};
  return { itemId, selectedAt: now, spentMsByItemId: { ...timer.spentMsByItemId, ...spentTime } };
}
