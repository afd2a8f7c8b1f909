import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMinutesResource, resetSummary, updateSummary } from '@/api/minutes';
import type { Schemas } from '@/api/types';
import type { ModalProps } from '@/components/ui/BaseModal';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_SUMMARY_LENGTH } from '@/constants/limits';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useConfirmDiscard } from '@/hooks/use-discard-guard';
import { useLengthError } from '@/hooks/use-length-error';
import { createStyles } from '@/hooks/use-theme';

interface SummarySheetProps extends Omit<ModalProps, 'onClosed'> {
  readonly meetingId: string;
  readonly minutes: Schemas['Minutes'];
}

export function SummarySheet({ meetingId, minutes, isVisible, onClose }: SummarySheetProps) {
  const styles = useStyles();
  const { t } = useTranslation(['minutes', 'common']);
  const client = useApiClient();
  const snapshots = useSnapshots();
  const isOnline = useIsOnline();
  const offlineReason = useOfflineReason();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? minutes.document.summary;
  const isDirty = text !== minutes.document.summary;
  const lengthError = useLengthError(text, MAX_SUMMARY_LENGTH);
  const resource = getMinutesResource(meetingId);

  // An unchanged text is not saved, so that a generated summary keeps following the notes.
  const save = useAsyncAction(async () => {
    if (isDirty) snapshots.replace(resource, await updateSummary(client, meetingId, text));
    onClose();
  });

  const reset = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('summary.resetTitle'),
      message: t('summary.resetMessage'),
      confirmLabel: t('summary.resetConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    snapshots.replace(resource, await resetSummary(client, meetingId));
    onClose();
  });

  async function handleDismiss() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('summary.edit')}
      isVisible={isVisible}
      onClose={handleDismiss}
      onClosed={() => setEditedText(null)}
      footer={
        <Button
          label={t('common:save')}
          isLoading={save.isPending}
          isDisabled={lengthError !== null}
          disabledReason={offlineReason}
          onPress={save.run}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        label={t('summary.label')}
        value={text}
        hint={minutes.isSummaryEdited ? undefined : t('summary.generatedHint')}
        error={lengthError}
        style={styles.input}
        onChangeText={setEditedText}
      />
      {minutes.isSummaryEdited && (
        <Button
          variant="text"
          size="compact"
          icon="autorenew"
          label={t('summary.reset')}
          isLoading={reset.isPending}
          isDisabled={!isOnline}
          onPress={reset.run}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ typography }) => ({
  input: { minHeight: 7 * typography.body.lineHeight, maxHeight: 9 * typography.body.lineHeight },
}));
