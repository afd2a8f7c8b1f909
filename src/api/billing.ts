import type { ApiClient } from './client';

export function fetchSubscription(client: ApiClient) {
  return client.request('get', '/billing/plan');
}

export function requestTrial(client: ApiClient) {
  return client.request('post', '/billing/trial');
}

export function submitReceipt(client: ApiClient, receipt: string) {
  return client.request('post', '/billing/receipts', { body: { receipt } });
}
