import { createAccount, createEmailAddress } from './accounts';
import { waitForEmail } from './inbox';
import { createTask, type TaskValues } from './tasks';

const TASK_LINK = /^http\S+\/t\/[^/\s]+$/m;

/** Assigns a task to an address without an account, and waits for the link in its email. */
export async function assignTaskByEmail(values: TaskValues = {}) {
  const creator = await createAccount();
  const ownerEmail = createEmailAddress('june');
  const taskOptions = await createTask(creator, { ownerEmail, ...values });
  const email = await waitForEmail(ownerEmail, /^New task/);
  const link = TASK_LINK.exec(email.text)?.[0];
  if (!link) throw new Error(`The email "${email.subject}" contains no task link.`);
  return { creator, ownerEmail, taskOptions, link };
}
