import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

const VIRTUAL_INTERFACE_NAME = /^(br-|bridge|docker|tailscale|tun|utun|vboxnet|veth|virbr|vmnet)/;
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

/** Returns the IPv4 address at which other devices reach this computer, or `localhost`. */
export function getLanAddress(): string {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** Returns the port that the environment variable names, or `defaultPort`. Throws if it is busy. */
export async function requireFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName];
  const port = Number(value || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variableName}=${value} is not a port number from 1 to 65535.`);
  }
  if (!(await isPortFree(port))) {
    throw new Error(
      `Port ${port} is not available. Stop the process that uses it, or set ${variableName} in .env.`,
    );
  }
  return port;
}

/** Resolves when a GET request to `url` succeeds. */
export async function waitForUrl(url: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
  throw new Error(`GET ${url} did not succeed within ${STARTUP_TIMEOUT_MS} ms.`);
}
