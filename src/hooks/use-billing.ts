import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { createBillingService } from '@/services/billing';

import { useIsOnline } from './sync/use-connectivity';
import { useApiClient } from './use-api-client';
import { useAsyncAction } from './use-async-action';
import { useErrorMessage } from './use-error-message';
import { useCurrentUser, useSessionActions } from './use-session';
import { useServices } from './use-stores';
import { useToast } from './use-toast';

export type UpgradeMethod = 'startTrial' | 'purchase' | 'restore';

export type Billing = ReturnType<typeof useBilling>;

/** Loads the subscription on mount and on reconnect, and keeps the current user's plan equal to it. */
export function useBilling(onUpgraded: () => void) {
  const { t } = useTranslation('billing');
  const billingService = createBillingService(useApiClient(), useServices().purchaseClient);
  const user = useCurrentUser();
  const { setUser } = useSessionActions();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [subscription, setSubscription] = useState<Schemas['Subscription']>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [lastMethod, setLastMethod] = useState<UpgradeMethod>();

  function showError(error: unknown): void {
    setErrorMessage(getErrorMessage(error));
  }

  function updateUserPlan({ plan, trialEndsAt }: Schemas['Subscription']): void {
    setUser({ ...user, plan, trialEndsAt });
  }

  const load = useAsyncAction(async () => {
    const loadedSubscription = await billingService.getPlan();
    // An upgrade's error stays visible when the connection returns; only a load error is cleared.
    if (!subscription) setErrorMessage(undefined);
    setSubscription(loadedSubscription);
    updateUserPlan(loadedSubscription);
  }, showError);

  const loadSubscription = useEffectEvent(load.run);
  useEffect(() => {
    if (isOnline) void loadSubscription();
  }, [isOnline]);

  const upgrade = useAsyncAction(async (method: UpgradeMethod) => {
    setLastMethod(method);
    setErrorMessage(undefined);
    const result = await billingService[method]();
    if (result.status === 'upgraded') {
      updateUserPlan(result.subscription);
      showToast({ message: t(`success.${method}`) });
      onUpgraded();
    } else if (result.status !== 'cancelled') {
      setErrorMessage(t(`failure.${result.status}`));
    }
  }, showError);

  return {
    subscription,
    errorMessage,
    reload: load.run,
    upgrade: upgrade.run,
    pendingMethod: upgrade.isPending ? lastMethod : undefined,
  };
}
