import { randomBytes } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/api/schema';
import type { Schemas } from '@/api/types';

import { extractCode, listEmails, waitForEmail } from './inbox';
import { getTestEnvironment } from './test-environment';

type Session = Schemas['Session'];

export interface Account {
  readonly email: string;
  readonly password: string;
  readonly user: Session['user'];
  /** Sends requests as this user, and rejects when the response status is 400 or above. */
  readonly api: Client<paths>;
}

interface AccountOptions {
  readonly name?: string;
  readonly email?: string;
  readonly plan?: 'free' | 'trial';
}

/** The password of the seeded accounts, used for the created ones too. */
const PASSWORD = 'minutebook-dev';

function createApiClient(token?: string): Client<paths> {
  const client = createClient<paths>({
    baseUrl: `${getTestEnvironment().appUrl}/api/v1`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.use({
    async onResponse({ request, response }) {
      if (response.status < 400) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
    },
  });
  return client;
}

/** Resolves with the body of the response to `request`. */
export async function readBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await request;
  if (data === undefined) throw new Error('The response has no body.');
  return data;
}

/** Returns an address that no other test uses, so that tests can run in parallel. */
export function createEmailAddress(localPart = 'user'): string {
  return `${localPart}.${randomBytes(4).toString('hex')}@test.example`;
}

function createSession(email: string, password: string): Promise<Session> {
  return readBody(createApiClient().POST('/auth/sign-in', { body: { email, password } }));
}

function buildAccount({ token, user }: Session): Account {
  return { email: user.email, password: PASSWORD, user, api: createApiClient(token) };
}

/** Signs up through the API with the emailed code. The plan is a trial unless stated. */
export async function createAccount({
  name = 'Ada Okafor',
  email = createEmailAddress(),
  plan = 'trial',
}: AccountOptions = {}): Promise<Account> {
  const anonymousApi = createApiClient();
  // The inbox of a deleted account's address still has its first code.
  const { length: codeCount } = await listEmails(email, /code/i);
  await anonymousApi.POST('/auth/sign-up-code', { body: { email, language: 'en' } });
  await expect
    .poll(() => listEmails(email, /code/i), { intervals: [200] })
    .toHaveLength(codeCount + 1);
  const code = extractCode(await waitForEmail(email, /code/i));
  const session = await readBody(
    anonymousApi.POST('/auth/sign-up', {
      body: { email, code, name, password: PASSWORD, timeZone: 'Europe/London', language: 'en' },
    }),
  );
  const account = buildAccount(session);
  if (plan === 'free') return account;
  await account.api.POST('/billing/trial');
  return { ...account, user: await readBody(account.api.GET('/me')) };
}

/** Only the screenshots project seeds the database. */
export async function getSeededAccount(name: 'ada' | 'sam' | 'omar'): Promise<Account> {
  return buildAccount(await createSession(`${name}@riverside.example`, PASSWORD));
}

/**
 * Opens the app at `url` and signs in without the form. The page gets a session of its own, so
 * signing out there leaves `account.api` working.
 */
export async function signIn(page: Page, account: Account, url = '/'): Promise<void> {
  const session = await createSession(account.email, account.password);
  await page.goto(url);
  await page.waitForFunction(
    () => window.minutebookStores?.session.getState().status === 'signedOut',
  );
  await page.evaluate(
    (credentials) => window.minutebookStores.sessionActions.signIn(credentials),
    session,
  );
}
