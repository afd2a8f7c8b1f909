// `npm run check:bundles`: exports the production app for iOS and Android, prints the size of
// each bundle, and fails if one contains development or test code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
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

/** The bundle is Hermes bytecode (.hbc), or JavaScript where the compiler does not run. */
function findBundlePath(platform: string): string {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileNames = readdirSync(directory).filter((fileName) => !fileName.endsWith('.map'));
  if (fileNames.length !== 1) throw new Error(`Expected one bundle in ${directory}: ${fileNames}`);
  return path.join(directory, ...fileNames);
}

function checkBundle(platform: string): void {
  const bundlePath = findBundlePath(platform);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  // Without this check, a change of the source map's path format would hide every violation.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATH.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  const size = `${(statSync(bundlePath).size / 1e6).toFixed(2)} MB (${path.extname(bundlePath)})`;
  console.log(`${platform}: ${size}, ${sources.length} modules, none from dev/ or the tests.`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
