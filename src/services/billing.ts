import { ApiError } from '@/api/api-error';
import { fetchSubscription, requestTrial, submitReceipt } from '@/api/billing';
import type { ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

import type { PurchaseClient, RestoreResult } from './types';

type Subscription = Schemas['Subscription'];

export type UpgradeResult =
  | { readonly status: 'upgraded'; readonly subscription: Subscription }
  | {
      /** `unconfirmed`: the store has the purchase, but the server has not recorded it. */
      readonly status: 'cancelled' | 'failed' | 'notFound' | 'usedByOtherAccount' | 'unconfirmed';
    };

/** The server decides the plan; the app only passes on the store's receipt. */
export interface BillingService {
  readonly getPlan: () => Promise<Subscription>;
  readonly startTrial: () => Promise<UpgradeResult>;
  readonly purchase: () => Promise<UpgradeResult>;
  readonly restore: () => Promise<UpgradeResult>;
}

export function createBillingService(
  client: ApiClient,
  purchaseClient: PurchaseClient | null,
): BillingService {
  async function getPlan(): Promise<Subscription> {
    const subscription = await fetchSubscription(client);
    const isPurchaseAvailable = subscription.isPurchaseAvailable && purchaseClient !== null;
    return { ...subscription, isPurchaseAvailable };
  }

  async function startTrial(): Promise<UpgradeResult> {
    try {
      return { status: 'upgraded', subscription: await requestTrial(client) };
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'trial_already_used')) throw error;
      // An earlier request whose response was lost may have started the trial.
      const subscription = await getPlan();
      if (subscription.plan === 'free') throw error;
      return { status: 'upgraded', subscription };
    }
  }

  async function redeemReceipt(result: RestoreResult | undefined): Promise<UpgradeResult> {
    if (result?.status !== 'purchased') return result ?? { status: 'failed' };
    try {
      const subscription = await submitReceipt(client, result.receipt);
      return { status: 'upgraded', subscription };
    } catch (error) {
      if (!(error instanceof ApiError) || error.code === 'invalid_receipt') throw error;
      return { status: error.code === 'conflict' ? 'usedByOtherAccount' : 'unconfirmed' };
    }
  }

  return {
    getPlan,
    startTrial,
    purchase: async () => redeemReceipt(await purchaseClient?.purchase()),
    restore: async () => redeemReceipt(await purchaseClient?.restore()),
  };
}
