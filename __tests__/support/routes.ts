export const MEETING_ROUTE = '/meetings/{meetingId}';
export const NOTE_ROUTE = '/meetings/{meetingId}/notes/{noteId}';
