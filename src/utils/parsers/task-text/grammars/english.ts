import { casual, GB } from 'chrono-node/en';

import type { Grammar } from '@/utils/parsers/task-text/grammar';

export const ENGLISH_DAY_FIRST: Grammar = {
  language: 'en',
  dateParser: GB,
  taskLabel: /^(?:(?:action(?: item| point)?|ap|task|to[ -]?do|follow[ -]up) ?(?::|[-–—] )|todo )/,
  firstPerson: /^i(?=[ '])/,
  auxiliary:
    /^(?:'ll|will|shall|should|must|(?:(?:will )?(?:needs?|has|have) |(?:is|are|am|'s|'m) (?:going )?|(?:has )?(?:agree[ds]|offer(?:ed|s)|promise[ds]|volunteer(?:ed|s)) )?to|(?:can you |could you )?please|can you|could you)(?: also)? +/,
  action: /^(?!(?:the|an?|his|her|their|our|my)\b)\p{L}/u,
  nonAction:
    /^(?:not|never|no longer|be|miss|turn \d+|retire|resign|(?:step|stand) down|have (?:been|left|told|done|sent|had|made|\w+ed)|arrive late|probably|maybe)\b/,
  remark:
    /^(?:(?:many|big|huge|special) )?(?:thanks|thank you|well done|congrat\w+|apologies)\b|\b(?:welcome(?: back)?(?: to)?,?|according to|per|(?:raised|proposed|seconded|presented|reported|chaired) by) @|@\S+(?: \S+)? (?:said|says|thinks|thought|feels|reported|reports that|noted|asked|explained|mentioned|suggested|presented|joined|arrived|left|is|was|has been)\b/,
  pronominalVerbRules: [],
  deadlineMarker: /\b(?:due(?: by| on| before| date)?|deadline|no later than|by|before):? +/g,
  danglingWord:
    /^(?:the|an?|to|for|from|of|on|in|at|by|with|about|re|regarding|concerning|except|until|till|since|after|before|than|between|through|and|or|is|are|was|were|be|every|each|last|next|this|not|starting|effective|dated|black|good|easter|palm|cc)$/,
  subordinator: /\b(?:that|whether|if|who|which|when|where|why|what|because)\b/,
  nonDeadline: /^for\b|\b(?:last|past|ago|after(?! tomorrow)|from(?! now))\b/,
  dateRewrites: [
    [/ (?:at the latest|latest|please|eod|cob)$/, ''],
    [/^(?:eod|cob|end of (?:the )?day|close of business)$/, 'today'],
    [/^(?:eod|cob|end of (?:the )?day|close of business) /, ''],
    [/^(?:on )?(?:the (?!day after))?/, ''],
    [/^(in|within) a fortnight$/, '$1 2 weeks'],
    [/^end of next week$/, 'friday next week'],
    [/day the (?=\d)/, 'day '],
    [/^weds$/, 'wed'],
  ],
  endOfWeek: /^(?:eow|this week|end of (?:the |this )?week)$/,
  endOfMonth: /^(?:eom|this month|month[ -]end|end (?:of )?(?:(?:the |this )?month|(\w+)))$/,
  dayOfMonth: /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]* )?(\d\d?)(?:st|nd|rd|th)$/,
};

export const ENGLISH_MONTH_FIRST: Grammar = { ...ENGLISH_DAY_FIRST, dateParser: casual };
