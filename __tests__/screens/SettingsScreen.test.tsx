import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import type { Schemas } from '@/api/types';
import { createTaskActions } from '@/stores/write-actions';
import { createAccountServer } from '@tests/support/accounts';
import {
  fillFields,
  findDialogButton,
  getButton,
  pressButton,
  pressControl,
} from '@tests/support/controls';
import { buildTask } from '@tests/support/factories';
import { renderApp, runAndSettle } from '@tests/support/render-app';

function renderSettings(subscription: Partial<Schemas['Subscription']> = {}) {
  return renderApp({ route: 'Settings', server: createAccountServer(subscription) });
}

async function selectOption(rowName: RegExp, optionName: string) {
  const app = await renderSettings();
  await pressButton(rowName);
  await pressControl('radio', optionName);
  return app;
}

it.each([
  ['trial', 23, 'Trial · 23 days left'],
  ['trial', 0, 'Trial · ends today'],
  ['trial', -1, 'Trial ended'],
  ['free', -1, 'Trial ended'],
  ['pro', 23, 'Pro'],
] as const)('labels plan %s with a trial ending in %i days', async (plan, dayCount, label) => {
  await renderSettings({ plan, trialEndsAt: addDays(new Date(), dayCount).toISOString() });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('opens the privacy page in the app’s language', async () => {
  const { services } = await renderSettings();

  await pressButton(/Privacy/);

  expect(services.openBrowser).toHaveBeenCalledWith(`${services.apiBaseUrl}/privacy?language=en`);
});

describe('preferences', () => {
  it('saves the default reminder', async () => {
    const { server } = await selectOption(/Reminders/, '3 days before');

    expect(server.records.user.defaultRemindDaysBefore).toBe(3);
  });

  it('disables the default reminder while offline', async () => {
    const { goOffline } = await renderSettings();

    await goOffline();

    expect(getButton(/Reminders/)).toBeDisabled();
  });

  it('keeps the appearance after a restart', async () => {
    const { restartApp } = await selectOption(/Appearance/, 'Dark');

    await restartApp();

    expect(getButton(/Appearance/)).toHaveTextContent(/Dark/);
  });

  it('resizes the sample without closing the sheet', async () => {
    await selectOption(/Text size/, 'Largest');

    expect(screen.getByText('The spring fair moves to May')).toHaveStyle({ fontSize: 21 });
  });

  it('changes the language at once', async () => {
    await selectOption(/Language/, 'Français');

    expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  });
});

describe('profile', () => {
  async function editName(name: string) {
    const app = await renderSettings();
    await pressButton(/Ada Okafor/);
    await fillFields({ Name: name });
    return app;
  }

  it('shows the saved name', async () => {
    await editName('Ada Lind');

    await pressButton('Save');

    expect(getButton(/Ada Lind/)).toBeOnTheScreen();
  });

  it('names the length limit', async () => {
    await editName('x'.repeat(121));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 120 characters.');
  });

  it('asks before dropping an edited name', async () => {
    await editName('Ada Lind');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('change password', () => {
  async function fillPasswords() {
    const app = await renderSettings();
    await pressButton(/Change password/);
    await fillFields({ 'Current password': 'previous', 'New password': 'long password' });
    return app;
  }

  it('sends both passwords', async () => {
    const { server } = await fillPasswords();

    await pressButton('Save');

    expect(server.getRequests('post', '/me/password')).toMatchObject([
      { body: { currentPassword: 'previous', newPassword: 'long password' } },
    ]);
  });

  it('shows a wrong current password beside its field', async () => {
    const { server } = await fillPasswords();
    server.fail('post', '/me/password', { status: 403, code: 'wrong_password' });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('That password isn’t right.');
  });
});

describe('sign-out', () => {
  async function signOutWithUnsentWrite() {
    const app = await renderSettings();
    await app.goOffline();
    await runAndSettle(() => createTaskActions(app.getStores()).deleteTask(buildTask()));
    await pressButton('Sign out');
    return app;
  }

  it('returns to Sign in without the expiry notice', async () => {
    await renderSettings();

    await pressButton('Sign out');

    expect(getButton('Sign in')).toBeOnTheScreen();
    expect(screen.queryByText(/You’ve been signed out/)).not.toBeOnTheScreen();
  });

  it('asks about an unsent write', async () => {
    const { getStores } = await signOutWithUnsentWrite();

    expect(await screen.findByText('1 change hasn’t been sent')).toBeOnTheScreen();
    expect(getStores().session.getState().status).toBe('signedIn');
  });

  it('signs out once the user discards the write', async () => {
    const { user } = await signOutWithUnsentWrite();

    await user.press(await findDialogButton('Discard and sign out'));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
