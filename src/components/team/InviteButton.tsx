import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useOrganizationActions } from '@/hooks/team/use-organization';
import { useToast } from '@/hooks/use-toast';
import { parseParticipants } from '@/utils/parsers/participant-list/parse-participants';

/** Returns the only address in `text`, which may be pasted as "Name <address>". */
function parseSingleAddress(text: string): string | undefined {
  const { participants, invalidEntries } = parseParticipants(text);
  return participants.length === 1 && invalidEntries.length === 0
    ? participants[0]?.email
    : undefined;
}

interface InviteButtonProps {
  readonly invitations: readonly Schemas['SentInvitation'][];
}

export function InviteButton({ invitations }: InviteButtonProps) {
  const { t } = useTranslation(['team', 'accounts']);
  const { inviteMember } = useOrganizationActions();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function validateAddress(text: string): string | null {
    const email = parseSingleAddress(text);
    if (!email) return t('accounts:fieldErrors.invalidEmail');
    return invitations.some((sent) => sent.email === email) ? t('invite.duplicate') : null;
  }

  async function sendInvitation(text: string) {
    const email = parseSingleAddress(text) ?? text;
    await inviteMember(email);
    showToast({ message: t('invite.done', { email }) });
  }

  return (
    <>
      <Button
        icon="person-add"
        label={t('invite.title')}
        disabledReason={offlineReason}
        onPress={() => setIsDialogVisible(true)}
      />
      <PromptDialog
        isVisible={isDialogVisible}
        title={t('invite.title')}
        message={t('invite.message')}
        label={t('accounts:email')}
        submitLabel={t('invite.send')}
        inputProps={{
          keyboardType: 'email-address',
          autoCapitalize: 'none',
          autoCorrect: false,
          returnKeyType: 'send',
        }}
        validate={validateAddress}
        onSubmit={sendInvitation}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
