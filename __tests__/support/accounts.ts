import type { Schemas } from '@/api/types';

import { buildUser } from './factories';
import { createServer } from './server';

export const TRIAL_ENDS_AT = '2099-02-10T12:00:00.000Z';

/** A server that accepts every account and billing request. */
export function createAccountServer(overrides: Partial<Schemas['Subscription']> = {}) {
  const subscription: Schemas['Subscription'] = {
    plan: 'free',
    trialEndsAt: null,
    isTrialAvailable: true,
    isPurchaseAvailable: true,
    supportEmail: 'support@minutebook.example',
    ...overrides,
  };
  const { plan, trialEndsAt } = subscription;
  const server = createServer({ user: buildUser({ plan, trialEndsAt }) });
  const { user } = server.records;

  function changePlan(changes: Partial<Pick<Schemas['User'], 'plan' | 'trialEndsAt'>>) {
    Object.assign(user, changes);
    return Object.assign(subscription, changes, { isTrialAvailable: false });
  }

  server.on('post', '/auth/sign-up-code', () => undefined);
  server.on('post', '/auth/reset-code', () => undefined);
  server.on('post', '/auth/sign-up', () => ({ token: 'token', user }));
  server.on('post', '/auth/reset-password', () => ({ token: 'token', user }));
  server.on('post', '/me/password', () => undefined);
  server.on('patch', '/me', ({ body }) => Object.assign(user, body));
  server.on('get', '/billing/plan', () => subscription);
  server.on('post', '/billing/trial', () =>
    changePlan({ plan: 'trial', trialEndsAt: TRIAL_ENDS_AT }),
  );
  server.on('post', '/billing/receipts', () => changePlan({ plan: 'pro' }));
  return server;
}
