import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';

import { mailComposer } from '@/services/mail-composer';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
  isAvailableAsync: jest.fn(),
}));

const DRAFT = { recipients: ['bo@test.example'], subject: 'Agenda', body: '1. Budget < 500' };

it.each([true, false])('reports availability=%s', async (isAvailable) => {
  jest.mocked(isAvailableAsync).mockResolvedValue(isAvailable);

  expect(await mailComposer.isAvailable()).toBe(isAvailable);
});

it('passes the draft as plain text', async () => {
  await mailComposer.composeMail(DRAFT);

  expect(composeAsync).toHaveBeenCalledWith(DRAFT);
});

it.each(
  Platform.select({
    ios: [
      ['sent', 'sent'],
      ['saved', 'cancelled'],
      ['cancelled', 'cancelled'],
    ],
    android: [['sent', 'unknown']],
  }),
)('reports the native status %s as %s', async (status, expected) => {
  jest.mocked(composeAsync).mockResolvedValueOnce({ status });

  expect(await mailComposer.composeMail(DRAFT)).toBe(expected);
});
