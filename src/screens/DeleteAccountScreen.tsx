import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount, getDeletionPreviewResource } from '@/api/user-data';
import { DeletionEffects } from '@/components/team/DeletionEffects';
import { ExportDataRow } from '@/components/team/ExportDataRow';
import { SuccessorRow } from '@/components/team/SuccessorRow';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { FormScreen } from '@/components/ui/FormScreen';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { useAccountField, validateFields } from '@/hooks/accounts/use-account-field';
import { useDeletionSummary } from '@/hooks/accounts/use-deletion-summary';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useResource } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useSessionActions } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import { validateCurrentPassword } from '@/utils/account-fields';
import { listSuccessors } from '@/utils/team/successors';

export function DeleteAccountScreen() {
  const { t } = useTranslation('team');
  const client = useApiClient();
  const { eraseSession } = useSessionActions();
  const confirm = useConfirm();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const describeDeletion = useDeletionSummary();
  const { data: preview, error, refresh } = useResource(getDeletionPreviewResource());
  const passwordField = useAccountField(validateCurrentPassword);
  const [successorIds, setSuccessorIds] = useState<Record<string, string>>({});

  const successions = preview?.successions ?? [];
  const successors = listSuccessors(successions, successorIds);
  const successorReason =
    successors.length < successions.length ? t('successor.required') : undefined;
  const disabledReason = offlineReason ?? successorReason;

  const deletion = useAsyncAction(
    async () => {
      if (!preview || disabledReason || !validateFields(passwordField)) return;
      const isConfirmed = await confirm({
        title: t('deletion.confirmTitle'),
        message: `${describeDeletion(preview)} ${t('deletion.noReturn')}`,
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteAccount(client, { password: passwordField.value, successors });
      await eraseSession();
      showToast({ message: t('deletion.done') });
    },
    (deletionError) => {
      passwordField.showRequestError(deletionError);
      // The team may have changed since the preview, and need another successor.
      void refresh();
    },
  );

  const header = <HeaderBar title={t('deletion.title')} />;
  if (!preview) {
    return (
      <FormScreen header={header}>
        {error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton rowCounts={[2, 2]} />}
      </FormScreen>
    );
  }
  return (
    <FormScreen
      header={header}
      footer={
        <BottomBar>
          <Button
            variant="danger"
            label={t('deletion.submit')}
            isLoading={deletion.isPending}
            disabledReason={disabledReason}
            onPress={deletion.run}
          />
        </BottomBar>
      }
    >
      <DeletionEffects preview={preview} />
      <SettingsGroup>
        <ExportDataRow />
      </SettingsGroup>
      {successions.length > 0 && (
        <SettingsGroup label={t('successor.label')}>
          {successions.map((succession) => (
            <SuccessorRow
              key={succession.id}
              succession={succession}
              successorId={successorIds[succession.id]}
              onChange={(id) => setSuccessorIds({ ...successorIds, [succession.id]: id })}
            />
          ))}
        </SettingsGroup>
      )}
      <TextField
        isPassword
        label={t('deletion.password')}
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={() => deletion.run()}
        {...passwordField.inputProps}
      />
    </FormScreen>
  );
}
