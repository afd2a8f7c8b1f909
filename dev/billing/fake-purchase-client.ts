import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { PurchaseClient } from '@/services/types';

export const PURCHASE_OUTCOMES = ['success', 'cancel', 'failure'] as const;

/** The server's development ReceiptVerifier accepts receipts with this prefix. */
const RECEIPT_PREFIX = 'dev-receipt:';
const LAST_RECEIPT_KEY = 'dev:last-receipt';

export function createFakePurchaseClient(
  outcome: (typeof PURCHASE_OUTCOMES)[number],
): PurchaseClient {
  if (outcome !== 'success') {
    const status = outcome === 'cancel' ? 'cancelled' : 'failed';
    return { purchase: async () => ({ status }), restore: async () => ({ status }) };
  }

  return {
    async purchase() {
      const receipt = RECEIPT_PREFIX + randomUUID();
      await AsyncStorage.setItem(LAST_RECEIPT_KEY, receipt);
      return { status: 'purchased', receipt };
    },

    async restore() {
      const receipt = await AsyncStorage.getItem(LAST_RECEIPT_KEY);
      return receipt ? { status: 'purchased', receipt } : { status: 'notFound' };
    },
  };
}
