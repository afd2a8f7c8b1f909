import { expect } from '@playwright/test';

import { getTestEnvironment } from './test-environment';

interface Email {
  readonly subject: string;
  readonly text: string;
  /** Sanitized by maildev. */
  readonly html: string;
  /** Keyed by lower-case header name. */
  readonly headers: Readonly<Record<string, unknown>>;
}

const SIX_DIGIT_CODE = /\b\d{6}\b/;
const ANY_SUBJECT = /^/;

/** Lists the emails delivered to `address` whose subject matches, oldest first. */
export async function listEmails(address: string, subject = ANY_SUBJECT): Promise<Email[]> {
  const query = new URLSearchParams({ 'to.address': address });
  const response = await fetch(`${getTestEnvironment().inboxUrl}/api/email?${query}`);
  const emails: Email[] = await response.json();
  return emails.filter((email) => subject.test(email.subject));
}

/** Waits for an email to `address` whose subject matches, and returns the newest one. */
export async function waitForEmail(address: string, subject = ANY_SUBJECT): Promise<Email> {
  await expect
    .poll(() => listEmails(address, subject), {
      message: `Expected an email to ${address} with a subject matching ${subject}`,
      intervals: [200],
    })
    .not.toHaveLength(0);
  const emails = await listEmails(address, subject);
  // The poll above guarantees at least one element.
  return emails.at(-1) as Email;
}

/** Returns the sign-up or password reset code that `email` contains. */
export function extractCode(email: Email): string {
  const code = SIX_DIGIT_CODE.exec(email.text)?.[0];
  if (!code) throw new Error(`The email "${email.subject}" contains no six-digit code.`);
  return code;
}
