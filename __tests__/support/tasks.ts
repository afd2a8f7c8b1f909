import { screen } from '@testing-library/react-native';

import { addCalendarDays, getToday } from '@/utils/calendar-date';

export const SAM = { email: 'sam@test.example', name: 'Sam Reyes' };

export function getDateInDays(dayCount: number) {
  return addCalendarDays(getToday(), dayCount);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getCheckbox(name: string | RegExp) {
  return screen.getByRole('checkbox', { name });
}

export function findOption(name: string | RegExp) {
  return screen.findByRole('radio', { name });
}
