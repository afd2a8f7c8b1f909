import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { getNodeToolPath, PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import type { Command } from './process-group';

export type ServerEnvironment = Readonly<Record<string, string>>;

interface ServerSettings {
  readonly databaseUrl: string;
  readonly publicUrl: string;
  readonly smtpPort: number;
  readonly storageDirectory: string;
}

/** The `python -m` arguments that precede a command of the development app. */
export const FLASK_ARGS = ['flask', '--app', 'dev.app'];

export function buildServerEnvironment(settings: ServerSettings): ServerEnvironment {
  return {
    DATABASE_URL: settings.databaseUrl,
    PUBLIC_URL: settings.publicUrl,
    SMTP_URL: `smtp://127.0.0.1:${settings.smtpPort}`,
    STORAGE_URL: pathToFileURL(settings.storageDirectory).href,
    SECRET_KEY: 'development-only-secret-key-for-minutebook',
    MAIL_FROM: 'no-reply@minutebook.example',
    SUPPORT_EMAIL: 'support@minutebook.example',
    TASK_EMAIL_DELAY_SECONDS: '3',
    PYTHONUNBUFFERED: '1',
  };
}

export function requireVirtualEnvironment(): void {
  if (existsSync(PYTHON_PATH)) return;
  throw new Error(
    'server/.venv does not exist. Install the server packages first:\n' +
      '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
  );
}

/** Runs `python -m <args>` in server/. Resolves with stdout; rejects with stderr as the message. */
export function runPythonModule(args: readonly string[], env: ServerEnvironment): Promise<string> {
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...env } };
  return new Promise((resolve, reject) => {
    execFile(PYTHON_PATH, ['-m', ...args], options, (error, stdout, stderr) => {
      if (error) reject(new Error(stderr.trim() || error.message));
      else resolve(stdout.trimEnd());
    });
  });
}

/** Creates the database unless it exists. */
export async function createDatabase(env: ServerEnvironment): Promise<void> {
  await runPythonModule(['dev.database', 'create'], env).catch((error: Error) => {
    throw new Error(
      `Cannot open or create the database: ${error.message}\n` +
        'Start PostgreSQL, and set DATABASE_URL in .env to a role that may create databases ' +
        '(see .env.example).',
    );
  });
}

export async function migrateDatabase(env: ServerEnvironment): Promise<void> {
  await runPythonModule(['alembic', 'upgrade', 'head'], env);
}

export function buildPythonCommand(name: string, args: string[], env: ServerEnvironment): Command {
  return { name, executable: PYTHON_PATH, args: ['-m', ...args], cwd: SERVER_DIRECTORY, env };
}

export function buildWorkerCommand(env: ServerEnvironment): Command {
  return buildPythonCommand('worker', [...FLASK_ARGS, 'run-worker'], env);
}

/** The SMTP sink and its web inbox, both on the loopback interface only. */
export function buildInboxCommand(smtpPort: number, inboxPort: number): Command {
  return {
    name: 'inbox',
    executable: getNodeToolPath('maildev'),
    args: [
      `--smtp=${smtpPort}`,
      `--web=${inboxPort}`,
      '--ip=127.0.0.1',
      '--web-ip=127.0.0.1',
      '--silent',
    ],
  };
}
