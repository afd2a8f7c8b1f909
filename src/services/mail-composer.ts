import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailComposerService, MailOutcome } from './types';

const OUTCOME_BY_IOS_STATUS: Record<MailComposerStatus, MailOutcome> = {
  [MailComposerStatus.SENT]: 'sent',
  [MailComposerStatus.SAVED]: 'cancelled',
  [MailComposerStatus.CANCELLED]: 'cancelled',
  [MailComposerStatus.UNDETERMINED]: 'unknown',
};

export const mailComposer: MailComposerService = {
  isAvailable: () => isAvailableAsync(),

  async composeMail({ recipients, subject, body }) {
    const { status } = await composeAsync({ recipients: [...recipients], subject, body });
    // Android resolves with status=sent even when the user discards the draft.
    return Platform.OS === 'android' ? 'unknown' : OUTCOME_BY_IOS_STATUS[status];
  },
};
