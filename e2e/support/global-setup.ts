import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { waitForUrl } from '@dev/scripts/network';
import { startProcessGroup, type Command, type ProcessGroup } from '@dev/scripts/process-group';
import {
  buildInboxCommand,
  buildPythonCommand,
  buildServerEnvironment,
  buildWorkerCommand,
  createDatabase,
  migrateDatabase,
  requireVirtualEnvironment,
  runPythonModule,
  type ServerEnvironment,
} from '@dev/scripts/server';
import { getDatabaseUrl } from '@dev/scripts/settings';

import { buildPreview } from './preview-build';
import { startPreviewServer } from './preview-server';
import { setTestEnvironment } from './test-environment';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

function buildApiCommand(port: number, env: ServerEnvironment): Command {
  const options = [`--bind=127.0.0.1:${port}`, '--threads=8', '--log-level=warning'];
  return buildPythonCommand('api', ['gunicorn', ...options, 'dev.app:create_app()'], env);
}

async function waitForStartup(processGroup: ProcessGroup, healthUrls: string[]): Promise<void> {
  const failure = processGroup.firstExit.then(({ name, exitCode }) => {
    throw new Error(`The ${name} process exited with code ${exitCode} during startup.`);
  });
  await Promise.race([Promise.all(healthUrls.map(waitForUrl)), failure]);
}

/** Starts every server on a free port, with a temporary database. Returns the teardown. */
export default async function startTestEnvironment(): Promise<() => Promise<void>> {
  requireVirtualEnvironment();
  await buildPreview();

  const [appPort, apiPort, smtpPort, inboxPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const runName = `minutebook_e2e_${randomBytes(4).toString('hex')}`;
  const storageDirectory = path.join(tmpdir(), runName);
  const appUrl = `http://127.0.0.1:${appPort}`;
  const inboxUrl = `http://127.0.0.1:${inboxPort}`;
  const serverEnvironment = buildServerEnvironment({
    databaseUrl: buildDatabaseUrl(runName),
    publicUrl: appUrl,
    smtpPort,
    storageDirectory,
  });
  setTestEnvironment({ appUrl, inboxUrl, serverEnvironment });

  await createDatabase(serverEnvironment);
  let processGroup: ProcessGroup | undefined;
  const previewServer = startPreviewServer(appPort, apiPort);

  async function stopTestEnvironment(): Promise<void> {
    previewServer.close().closeAllConnections();
    await processGroup?.stop();
    await rm(storageDirectory, { recursive: true, force: true });
    await runPythonModule(['dev.database', 'drop'], serverEnvironment);
  }

  try {
    await migrateDatabase(serverEnvironment);
    processGroup = startProcessGroup([
      buildInboxCommand(smtpPort, inboxPort),
      buildApiCommand(apiPort, serverEnvironment),
      buildWorkerCommand(serverEnvironment),
    ]);
    await waitForStartup(processGroup, [`${appUrl}/health`, `${inboxUrl}/api/healthz`]);
  } catch (error) {
    await stopTestEnvironment();
    throw error;
  }
  return stopTestEnvironment;
}
