import accounts from './accounts.json';
import agenda from './agenda.json';
import billing from './billing.json';
import calendar from './calendar.json';
import common from './common.json';
import documents from './documents.json';
import errors from './errors.json';
import meetings from './meetings.json';
import minutes from './minutes.json';
import notes from './notes.json';
import search from './search.json';
import settings from './settings.json';
import sync from './sync.json';
import tasks from './tasks.json';
import team from './team.json';
import templates from './templates.json';

export const it = {
  accounts,
  agenda,
  billing,
  calendar,
  common,
  documents,
  errors,
  meetings,
  minutes,
  notes,
  search,
  settings,
  sync,
  tasks,
  team,
  templates,
};
