import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { LegalLinks } from '@/components/accounts/LegalLinks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import type { Billing, UpgradeMethod } from '@/hooks/use-billing';
import { useTheme } from '@/hooks/use-theme';

import { PurchaseUnavailableNotice } from './PurchaseUnavailableNotice';

interface UpgradeActionsProps {
  readonly billing: Billing;
  /** Set when an interrupted action is waiting. */
  readonly onContinue?: () => void;
}

export function UpgradeActions({ billing, onContinue }: UpgradeActionsProps) {
  const { t } = useTranslation(['billing', 'common']);
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { subscription, errorMessage, pendingMethod } = billing;
  const offlineBanner = <Banner icon="cloud-off" message={t('offline')} />;

  if (!subscription) {
    if (!isOnline) return offlineBanner;
    if (!errorMessage) {
      return <ActivityIndicator aria-label={t('common:loading')} color={colors.textMuted} />;
    }
    const retry = { label: t('common:retry'), onPress: billing.reload };
    return <Banner tone="danger" icon="error-outline" message={errorMessage} action={retry} />;
  }

  function getButtonProps(method: UpgradeMethod) {
    return {
      label: t(`actions.${method}`),
      isLoading: pendingMethod === method,
      isDisabled: !isOnline,
      onPress: () => billing.upgrade(method),
    };
  }

  const { plan, isTrialAvailable, isPurchaseAvailable, supportEmail } = subscription;
  const canBuy = plan !== 'pro' && isPurchaseAvailable;
  const canContinue = plan !== 'free' && onContinue !== undefined;
  return (
    <>
      {plan !== 'pro' && !isOnline && offlineBanner}
      {isOnline && errorMessage ? (
        <Banner tone="danger" icon="error-outline" message={errorMessage} />
      ) : null}
      {canContinue && <Button label={t('common:continue')} onPress={onContinue} />}
      {isTrialAvailable && <Button {...getButtonProps('startTrial')} />}
      {plan !== 'pro' && !isPurchaseAvailable && <PurchaseUnavailableNotice email={supportEmail} />}
      {canBuy && (
        <Button
          variant={isTrialAvailable || canContinue ? 'soft' : 'primary'}
          {...getButtonProps('purchase')}
        />
      )}
      <LegalLinks>
        {canBuy && <Button variant="text" size="compact" {...getButtonProps('restore')} />}
      </LegalLinks>
    </>
  );
}
