import type { ApiClient } from './client';
import { createResource } from './resource';
import type { Schemas } from './types';

interface DeliveryPath {
  readonly meetingId: string;
  readonly deliveryId: string;
}

export function getDeliveriesResource(meetingId: string, kind: Schemas['DeliveryKind']) {
  return createResource('/meetings/{meetingId}/deliveries', {
    path: { meetingId },
    query: { kind },
  });
}

/** `email` is the participant's corrected address. */
export function retryDelivery(client: ApiClient, path: DeliveryPath, email?: string) {
  const options = { path, body: { email } };
  return client.request('post', '/meetings/{meetingId}/deliveries/{deliveryId}/retry', options);
}

export function skipDelivery(client: ApiClient, path: DeliveryPath) {
  return client.request('post', '/meetings/{meetingId}/deliveries/{deliveryId}/skip', { path });
}
