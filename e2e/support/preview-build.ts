import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { getNodeToolPath, ROOT_DIRECTORY } from '@dev/scripts/paths';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

const SOURCE_HASH_PATH = path.join(PREVIEW_DIRECTORY, 'source-hash.txt');
const SOURCE_PATHS = ['src', 'dev', 'assets', 'app.json', 'babel.config.js', 'package-lock.json'];

const runProgram = promisify(execFile);

async function computeSourceHash(): Promise<string> {
  const { stdout } = await runProgram(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard', ...SOURCE_PATHS],
    { cwd: ROOT_DIRECTORY },
  );
  const hash = createHash('sha256');
  for (const relativePath of stdout.split('\0').filter(Boolean).sort()) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    // A deleted file is listed until its deletion is staged.
    if (existsSync(filePath)) hash.update(relativePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports dev/ for the web in production mode, unless the last export has the same sources. */
export async function buildPreview(): Promise<void> {
  const sourceHash = await computeSourceHash();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return;

  console.log('Exporting the browser preview...');
  await runProgram(
    getNodeToolPath('expo'),
    ['export', '--platform', 'web', '--no-minify', '--output-dir', 'dist', 'dev'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // With no API address inlined, the preview calls its own origin, on any port.
        EXPO_PUBLIC_API_URL: undefined,
        EXPO_PUBLIC_API_PORT: undefined,
      },
    },
  );
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}
