import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import { deleteSession, fetchCurrentUser } from '@/api/accounts';
import type { ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { createSync, type Sync } from '@/sync/create-sync';
import { reuseUnchanged } from '@/sync/reuse-unchanged';
import { removeUserKeys, throwStorageError } from '@/sync/storage-keys';

import { createUploadStore, type UploadStore } from './upload-store';
import { createUserValuesStore } from './user-values-store';

const STORAGE_KEY = 'session';

interface Credentials {
  readonly token: string;
  readonly user: Schemas['User'];
}

/** One user's state. Each sign-in creates a new one, so a late response cannot reach another user. */
export interface Account {
  readonly user: Schemas['User'];
  readonly sync: Sync;
  readonly uploads: UploadStore;
  readonly values: ReturnType<typeof createUserValuesStore>;
}

export interface SessionState {
  readonly status: 'restoring' | 'signedOut' | 'signedIn';
  readonly token: string | null;
  /** Stays set, but stopped, after sign-out, for the screens that are still unmounting. */
  readonly account: Account | null;
  /** The address of the user whom a 401 signed out, until the next sign-in. */
  readonly expiredEmail: string | null;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore() {
  return createStore<SessionState>(() => ({
    status: 'restoring',
    token: null,
    account: null,
    expiredEmail: null,
  }));
}

export function getActiveAccount(store: SessionStore): Account | null {
  const { status, account } = store.getState();
  return status === 'signedIn' ? account : null;
}

export function createSessionActions(
  store: SessionStore,
  client: ApiClient,
  clearFileCache: () => Promise<void>,
) {
  function stopAccount(): void {
    store.getState().account?.sync.stop();
    store.getState().account?.uploads.stop();
    store.getState().account?.values.stop();
  }

  function closeSession(expiredEmail: string | null = null): void {
    stopAccount();
    store.setState({ status: 'signedOut', token: null, expiredEmail });
  }

  async function openSession({ token, user }: Credentials): Promise<void> {
    const sync = createSync(user.id, client);
    const values = createUserValuesStore(user.id);
    await Promise.all([sync.restore(), values.restore()]);
    stopAccount();
    store.setState({
      status: 'signedIn',
      token,
      account: { user, sync, uploads: createUploadStore(client, sync.loader), values },
      expiredEmail: null,
    });
  }

  /** Opens the stored session without a request. Unreadable storage signs out and erases nothing. */
  async function restoreSession(): Promise<void> {
    try {
      const json = await AsyncStorage.getItem(STORAGE_KEY);
      if (json) await openSession(JSON.parse(json));
      else closeSession();
    } catch {
      closeSession();
    }
  }

  /** Takes the response of sign-in, sign-up or password reset. Rejects when storage fails. */
  async function signIn({ token, user }: Credentials): Promise<void> {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ token, user })).catch(
      throwStorageError,
    );
    await openSession({ token, user }).catch(throwStorageError);
  }

  /** Replaces the current user with a response of the API. */
  function setUser(nextUser: Schemas['User']): void {
    const account = getActiveAccount(store);
    if (account?.user.id !== nextUser.id) return;
    const user = reuseUnchanged(account.user, nextUser);
    if (user === account.user) return;
    store.setState({ account: { ...account, user } });
    // After a failure the previous user stays stored until the next refresh.
    const credentials = { token: store.getState().token, user };
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)).catch(() => undefined);
  }

  /** Fetches the current user. When the request fails, the stored user stays. */
  async function refreshUser(): Promise<void> {
    const previousUser = store.getState().account?.user;
    const user = await fetchCurrentUser(client).catch(() => null);
    // A `setUser` call during the request has newer data than this response.
    if (user && store.getState().account?.user === previousUser) setUser(user);
  }

  /** Handles a 401. The user's queue and drafts stay stored for their next sign-in. */
  function expireSession(): void {
    closeSession(store.getState().account?.user.email);
    // After a failure the stored token gets another 401 at the next start.
    AsyncStorage.removeItem(STORAGE_KEY).catch(() => undefined);
  }

  /** Ends the session on this device and erases the user's data, unsent writes included. */
  async function eraseSession(): Promise<void> {
    const { account } = store.getState();
    await AsyncStorage.removeItem(STORAGE_KEY).catch(throwStorageError);
    closeSession();
    await Promise.all([account && removeUserKeys(account.user.id), clearFileCache()]);
  }

  /**
   * Sends the queued writes, then signs out. If any stay unsent it does not sign out and reports
   * their number; call it again with `discardUnsentWrites` once the user has agreed.
   */
  async function signOut({ discardUnsentWrites = false } = {}): Promise<{ unsentCount: number }> {
    const queue = getActiveAccount(store)?.sync.queue;
    if (queue && !discardUnsentWrites) {
      await queue.flush();
      const unsentCount = queue.store.getState().entries.length;
      if (unsentCount > 0) return { unsentCount };
    }
    // Sign-out also works offline; the server then expires the unused session.
    deleteSession(client).catch(() => undefined);
    await eraseSession();
    return { unsentCount: 0 };
  }

  return {
    restoreSession,
    signIn,
    setUser,
    refreshUser,
    expireSession,
    eraseSession,
    signOut,
    stopAccount,
  };
}
