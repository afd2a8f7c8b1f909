import Constants from 'expo-constants';

import { deviceServices } from '@/services/device-services';
import type { Services } from '@/services/types';

import { resolveApiOrigin } from './api-origin';
import { createFakePurchaseClient, PURCHASE_OUTCOMES } from './billing/fake-purchase-client';
import { parseOption } from './parse-option';

export function createPhoneServices(): Services {
  const purchaseOutcome = parseOption(
    'EXPO_PUBLIC_PURCHASE_OUTCOME',
    process.env.EXPO_PUBLIC_PURCHASE_OUTCOME,
    PURCHASE_OUTCOMES,
  );
  return {
    ...deviceServices,
    apiBaseUrl: resolveApiOrigin(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`),
    purchaseClient: createFakePurchaseClient(purchaseOutcome),
  };
}
