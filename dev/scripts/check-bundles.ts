// `npm run check:bundles`: exports the production app for iOS and Android, and fails if a bundle
// contains development or test code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getNodeToolPath, ROOT_DIRECTORY } from './paths';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATH = /^\/(dev|e2e|__tests__)\//;

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    getNodeToolPath('expo'),
    ['export', ...platformOptions, ...bytecodeOptions, '--source-maps'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  );
}

/** Returns the path, from the repository root, of every module in the platform's bundle. */
function listBundleSources(platform: string): string[] {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

function checkBundle(platform: string): void {
  const sources = listBundleSources(platform);
  // Without this check, a change of the source map's path format would hide every violation.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATH.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or the tests.`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
