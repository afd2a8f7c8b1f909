/** Builds an argument for parseCalendarEvent: a one-hour iOS event without attendees. */
export function buildCalendarInput(eventOverrides = {}, inputOverrides = {}) {
  return {
    platform: 'ios',
    attendees: [],
    event: {
      title: 'Weekly sync',
      startDate: '2027-03-10T14:00:00.000Z',
      endDate: '2027-03-10T15:00:00.000Z',
      allDay: false,
      location: null,
      notes: null,
      ...eventOverrides,
    },
    ...inputOverrides,
  };
}
