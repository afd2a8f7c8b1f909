import type { Schemas } from '@/api/types';

type Participant = Schemas['Participant'];

export interface AttendanceEntry {
  readonly participant: Participant;
  readonly attendance: Schemas['Attendance'];
}

/**
 * Lists the invited participants as finishing the meeting would record them: everyone is present
 * until attendance is taken, and from then on anyone unmarked is absent.
 */
export function listAttendance(participants: readonly Participant[]): AttendanceEntry[] {
  const invited = participants.filter((participant) => !participant.isGuest);
  const defaultAttendance = invited.some(({ attendance }) => attendance) ? 'absent' : 'present';
  return invited.map((participant) => ({
    participant,
    attendance: participant.attendance ?? defaultAttendance,
  }));
}

/** Returns every entry, so that marking one person also records those who were preselected. */
export function markAttendance(
  entries: readonly AttendanceEntry[],
  changedEntry: AttendanceEntry,
): AttendanceEntry[] {
  return entries.map((entry) =>
    entry.participant.id === changedEntry.participant.id ? changedEntry : entry,
  );
}

export function countPresent(entries: readonly AttendanceEntry[]): number {
  return entries.filter(({ attendance }) => attendance === 'present').length;
}
