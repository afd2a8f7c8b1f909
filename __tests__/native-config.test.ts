import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const LANGUAGES = ['en', 'es', 'fr', 'it'];

let projectDirectory;

const readGeneratedFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readInfoPlist = () => readGeneratedFile('ios/Minutebook/Info.plist');
const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

function getAndroidPermissions({ isRemoved }) {
  return readManifest()
    .match(/<uses-permission [^>]+>/g)
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => element.match(/android\.permission\.(\w+)/)[1])
    .sort();
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'minutebook-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  it('declares calendar access and no other permission', () => {
    expect(
      readInfoPlist()
        .match(/NS\w+UsageDescription/g)
        .sort(),
    ).toEqual(['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription']);
  });

  it('explains calendar access in each language', () => {
    const descriptions = LANGUAGES.map((language) => {
      const strings = readGeneratedFile(
        `ios/Minutebook/Supporting/${language}.lproj/InfoPlist.strings`,
      );
      return strings.match(/NSCalendarsFullAccessUsageDescription"? = "(.+)";/)[1];
    });

    expect(new Set(descriptions).size).toBe(LANGUAGES.length);
  });

  it('follows the system appearance', () => {
    expect(readInfoPlist()).toMatch(/<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
  });
});

describe('Android', () => {
  it('requests only the permissions that the app uses', () => {
    // expo-calendar requires WRITE_CALENDAR even to read.
    expect(getAndroidPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'READ_CALENDAR',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  it('removes the overlay and storage permissions that libraries add', () => {
    expect(getAndroidPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('excludes the stored session token from backups', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });
});
