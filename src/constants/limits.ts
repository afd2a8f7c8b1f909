// The server enforces the same limits. Lengths are in characters.

export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const MAX_MEETING_TITLE_LENGTH = 120;
export const MAX_MEETING_DESCRIPTION_LENGTH = 10_000;
export const MAX_LOCATION_LENGTH = 200;
export const MAX_VIDEO_LINK_LENGTH = 2000;
export const MIN_MEETING_MINUTES = 5;
export const MAX_MEETING_MINUTES = 600;

export const MAX_PARTICIPANTS = 200;
export const MAX_PERSON_NAME_LENGTH = 120;

export const MAX_AGENDA_ITEMS = 200;
export const MAX_ITEM_TITLE_LENGTH = 200;
export const MAX_PRESENTER_LENGTH = 120;
export const MAX_ITEM_MINUTES = 240;
export const MAX_PROPOSALS_PER_PARTICIPANT = 10;

export const MAX_TEMPLATES = 100;
export const MAX_TEMPLATE_NAME_LENGTH = 120;

export const MAX_NOTES = 5000;
export const MAX_NOTE_LENGTH = 4000;

export const MAX_MOTION_NAME_LENGTH = 254;
export const MAX_VOTES = 100_000;
export const MAX_SUMMARY_LENGTH = 4000;

export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_REMIND_DAYS_BEFORE = 30;

export const MAX_ORGANIZATION_NAME_LENGTH = 120;
export const MAX_CATEGORY_NAME_LENGTH = 60;

export const MAX_DOCUMENTS = 100;
export const MAX_DOCUMENT_BYTES = 25 * 1024 * 1024;

export const MAX_PASTED_TEXT_LENGTH = 100_000;

export const MAX_SEARCH_QUERY_LENGTH = 200;
export const MAX_SEARCH_WORDS = 10;
