// `npm run dev`: prepares the database, then runs the API, the worker, the SMTP sink and Expo.
import { once } from 'node:events';
import path from 'node:path';

import { getLanAddress, requireFreePort, waitForUrl } from './network';
import { getNodeToolPath, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { startProcessGroup, type Command, type ProcessGroup } from './process-group';
import {
  buildInboxCommand,
  buildPythonCommand,
  buildServerEnvironment,
  buildWorkerCommand,
  FLASK_ARGS,
  createDatabase,
  migrateDatabase,
  requireVirtualEnvironment,
  runPythonModule,
  type ServerEnvironment,
} from './server';
import { getDatabaseUrl, loadEnvironmentFile } from './settings';

type Ports = Readonly<Record<'api' | 'expo' | 'smtp' | 'inbox', number>>;

function buildApiCommand(ports: Ports, env: ServerEnvironment): Command {
  // Phones on the LAN must reach the API, so it binds every interface and has no debugger console.
  const options = ['--host=0.0.0.0', `--port=${ports.api}`, '--reload', '--no-debugger'];
  return buildPythonCommand('api', [...FLASK_ARGS, 'run', ...options], env);
}

function buildExpoCommand(ports: Ports): Command {
  return {
    name: 'expo',
    executable: getNodeToolPath('expo'),
    args: ['start', 'dev', '--port', String(ports.expo)],
    cwd: ROOT_DIRECTORY,
    env: {
      EXPO_PUBLIC_API_PORT: String(ports.api),
      // Without offline mode, Expo exits when it cannot reach its own API.
      EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
      EXPO_NO_TELEMETRY: '1',
    },
    isInteractive: true,
  };
}

async function printAddressesWhenReady(ports: Ports, testLogins: string): Promise<void> {
  await waitForUrl(`http://127.0.0.1:${ports.api}/health`);
  await waitForUrl(`http://127.0.0.1:${ports.inbox}/api/healthz`);
  await waitForUrl(`http://127.0.0.1:${ports.expo}/status`);
  console.log(`
Minutebook is running. Ctrl-C stops everything.

  Phone (Expo Go)  exp://${getLanAddress()}:${ports.expo}
  Browser preview  http://localhost:${ports.expo}
  Email inbox      http://localhost:${ports.inbox}
  API              http://${getLanAddress()}:${ports.api}

${testLogins}
`);
}

/** Resolves on a termination signal or when a process exits; rejects when a process fails. */
async function waitForShutdown(processGroup: ProcessGroup): Promise<void> {
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => once(process, signal));
  const failure = processGroup.firstExit.then(({ name, exitCode }) => {
    if (exitCode) throw new Error(`The ${name} process exited with code ${exitCode}.`);
  });
  await Promise.race([...signals, failure]);
}

async function runDevelopmentServers(): Promise<void> {
  loadEnvironmentFile();
  requireVirtualEnvironment();
  const ports: Ports = {
    api: await requireFreePort('API_PORT', 8000),
    expo: await requireFreePort('EXPO_PORT', 8081),
    smtp: await requireFreePort('SMTP_PORT', 1025),
    inbox: await requireFreePort('INBOX_PORT', 1080),
  };
  const env = buildServerEnvironment({
    databaseUrl: getDatabaseUrl(),
    publicUrl: process.env.PUBLIC_URL || `http://${getLanAddress()}:${ports.api}`,
    smtpPort: ports.smtp,
    storageDirectory: path.join(SERVER_DIRECTORY, 'instance/documents'),
  });

  console.log('Preparing the database...');
  await createDatabase(env);
  await migrateDatabase(env);
  const testLogins = await runPythonModule([...FLASK_ARGS, 'seed'], env);

  const processGroup = startProcessGroup([
    buildInboxCommand(ports.smtp, ports.inbox),
    buildApiCommand(ports, env),
    buildWorkerCommand(env),
    buildExpoCommand(ports),
  ]);
  try {
    const shutdown = waitForShutdown(processGroup);
    await Promise.race([printAddressesWhenReady(ports, testLogins), shutdown]);
    await shutdown;
  } finally {
    await processGroup.stop();
  }
}

runDevelopmentServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
