import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SettingRow } from '@/components/ui/SettingRow';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useSessionActions } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';

export function SignOutRow() {
  const { t } = useTranslation(['settings', 'common']);
  const { colors } = useTheme();
  const sessionActions = useSessionActions();
  const confirm = useConfirm();

  const signOut = useAsyncAction(async () => {
    const { unsentCount } = await sessionActions.signOut();
    if (unsentCount === 0) return;
    const isConfirmed = await confirm({
      title: t('signOut.unsentTitle', { count: unsentCount }),
      message: t('signOut.unsentMessage'),
      confirmLabel: t('signOut.discard'),
      cancelLabel: t('signOut.stay'),
      isDestructive: true,
    });
    if (isConfirmed) await sessionActions.signOut({ discardUnsentWrites: true });
  });

  return (
    <SettingRow
      isDestructive
      label={t('signOut.title')}
      accessory={signOut.isPending && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      onPress={signOut.run}
    />
  );
}
