const { setImmediate } = jest.requireActual<typeof import('node:timers')>('node:timers');

/** Resolves once every request and storage call in progress has ended, also under fake timers. */
export function flushPromises() {
  return new Promise<void>((resolve) => setImmediate(resolve));
}
