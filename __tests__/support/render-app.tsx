import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { App } from '@/App';
import type { RootStackParamList, TabParamList } from '@/navigation/types';
import type { Services } from '@/services/types';
import type { Stores } from '@/stores/create-stores';
import type { InMemoryServer } from '@dev/in-memory-server';
import type { Records } from '@dev/in-memory-server/records';

import { setNetworkConnected } from './device';
import { createFakeServices } from './fake-services';
import { flushPromises } from './flush-promises';
import { createServer } from './server';
import { SingleScreenApp } from './SingleScreenApp';

type RouteParams = RootStackParamList & TabParamList;

type Location = {
  [Name in keyof RouteParams]: { route?: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

type RenderOptions = Location &
  Partial<Omit<Records, 'user'>> & {
    /** The signed-in user; null starts signed out. */
    user?: Schemas['User'] | null;
    /** From `createServer`, when handlers must be set before the first request. It replaces the records. */
    server?: InMemoryServer;
    services?: Partial<Services>;
  };

const TAB_NAMES = ['Meetings', 'Tasks', 'Templates', 'Settings'];
const SIGNED_OUT_NAMES = ['SignUp', 'ResetPassword'];

// Polls, retries and animations then run only when a test or a `findBy` query advances the time.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function buildNavigationState({ route: name, params }: Location) {
  if (!name || name === 'SignIn') return undefined;
  if (TAB_NAMES.includes(name))
    return { routes: [{ name: 'Tabs', state: { routes: [{ name }] } }] };
  const rootName = SIGNED_OUT_NAMES.includes(name) ? 'SignIn' : 'Tabs';
  return { index: 1, routes: [{ name: rootName }, { name, params }] };
}

/** Runs `action`, then every request, storage call and render that follows from it. */
export async function runAndSettle(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // The first scope ends by running effects, which start the new screen's requests.
  await act(flushPromises);
}

export function advanceTime(durationMs: number) {
  return runAndSettle(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real app against an in-memory server, and resolves when its screen has loaded. */
export function renderApp(options: RenderOptions = {}) {
  return renderRoot(App, options);
}

/** Renders one component as a signed-in user's only screen. `Other` is an empty second screen. */
export function renderSignedIn(element: ReactElement, options: RenderOptions = {}) {
  return renderRoot((props) => <SingleScreenApp {...props}>{element}</SingleScreenApp>, options);
}

/** `renderSignedIn` for a hook. `results` has one element per render. */
export async function renderSignedInHook<Result>(useHook: () => Result, options?: RenderOptions) {
  const results: Result[] = [];
  function HookCaller() {
    results.push(useHook());
    return null;
  }
  const app = await renderSignedIn(<HookCaller />, options);
  return { ...app, results, getResult: () => results.at(-1) as Result };
}

async function renderRoot(Root: typeof App, options: RenderOptions) {
  const server = options.server ?? createServer({ ...options, user: options.user ?? undefined });
  if (options.user) server.records.user = options.user;
  const services = { ...createFakeServices(), apiAdapter: server.adapter, ...options.services };
  if (options.user !== null) {
    const { user } = server.records;
    await AsyncStorage.setItem('session', JSON.stringify({ token: `token-${user.id}`, user }));
  }

  let stores: Stores;

  async function startApp(location: Location) {
    render(
      <Root
        services={services}
        initialNavigationState={buildNavigationState(location)}
        onStoresCreated={(createdStores) => (stores = createdStores)}
      />,
    );
    await runAndSettle();
  }

  function setOnline(isOnline: boolean) {
    return runAndSettle(() => {
      server.setConnection(isOnline ? 'online' : 'offline');
      setNetworkConnected(isOnline);
    });
  }

  await startApp(options);
  return {
    user: userEvent.setup(),
    server,
    services: services as ReturnType<typeof createFakeServices>,
    getStores: () => stores,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    /** Refetches what is on screen, as the next poll would. */
    refetch: () =>
      runAndSettle(() => stores.session.getState().account?.sync.loader.refetchObserved()),
    /** Starts a new app on the same storage and server, by default on the same screen. */
    async restartApp(location: Location = options) {
      screen.unmount();
      await startApp(location);
    },
  };
}
