import type { MailComposerService } from '@/services/types';

export const MAIL_COMPOSERS = ['none', 'android', 'ios'] as const;

/** Shows the draft in a browser dialog and sends nothing. */
export function createMailComposer(kind: (typeof MAIL_COMPOSERS)[number]): MailComposerService {
  return {
    isAvailable: async () => kind !== 'none',

    async composeMail({ recipients, subject, body }) {
      const isSent = window.confirm(`To: ${recipients.join(', ')}\nSubject: ${subject}\n\n${body}`);
      if (kind === 'android') return 'unknown';
      return isSent ? 'sent' : 'cancelled';
    },
  };
}
