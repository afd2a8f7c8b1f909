/** Each template's items in order, with their minutes. Keys are those of templates.json. */
export const READY_MADE_TEMPLATES = [
  {
    id: 'oneOnOne',
    items: [
      ['checkIn', 5],
      ['winsAndBlockers', 10],
      ['feedback', 5],
      ['growth', 5],
      ['nextSteps', 5],
    ],
  },
  {
    id: 'weeklyTeam',
    items: [
      ['numbers', 5],
      ['updates', 15],
      ['blockers', 10],
      ['decisions', 10],
      ['priorities', 5],
    ],
  },
  {
    id: 'projectReview',
    items: [
      ['scope', 5],
      ['milestones', 15],
      ['budget', 10],
      ['risks', 15],
      ['decisions', 10],
      ['nextSteps', 5],
    ],
  },
  {
    id: 'board',
    items: [
      ['welcome', 3],
      ['interests', 2],
      ['previousMinutes', 5],
      ['chairReport', 15],
      ['treasurerReport', 15],
      ['committeeReports', 15],
      ['decisions', 25],
      ['otherBusiness', 5],
      ['nextMeeting', 5],
    ],
  },
  {
    id: 'schoolCommittee',
    items: [
      ['welcome', 5],
      ['previousMinutes', 5],
      ['headReport', 15],
      ['treasurerReport', 5],
      ['fundraising', 15],
      ['parentQuestions', 10],
      ['otherBusiness', 5],
    ],
  },
  {
    id: 'churchCouncil',
    items: [
      ['openingPrayer', 5],
      ['previousMinutes', 5],
      ['worship', 20],
      ['treasurerReport', 15],
      ['buildings', 15],
      ['safeguarding', 5],
      ['outreach', 15],
      ['otherBusiness', 5],
      ['closingPrayer', 5],
    ],
  },
  {
    id: 'clubAnnualMeeting',
    items: [
      ['quorum', 5],
      ['annualMinutes', 5],
      ['chairReport', 15],
      ['accounts', 15],
      ['fees', 10],
      ['elections', 20],
      ['motions', 15],
      ['otherBusiness', 5],
    ],
  },
] as const;
