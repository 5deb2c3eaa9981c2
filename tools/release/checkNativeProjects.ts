/** Generates the native projects in a temporary copy and checks their permissions. Needs no SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const STORE_ENVIRONMENT = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
  OPERATOR_NAME: 'Operator',
  OPERATOR_ADDRESS: 'Istanbul',
  OPERATOR_EMAIL: 'privacy@example.com',
};
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

// Prebuild rewrites package.json, so it must not run in the project itself.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'rayic-prebuild-'));

function runPrebuild(overrides: Partial<typeof STORE_ENVIRONMENT> = {}): void {
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...STORE_ENVIRONMENT, ...overrides },
    stdio: 'pipe',
  });
}

function findMatches(filePath: string, pattern: RegExp): string[] {
  return [
    ...(readFileSync(path.join(projectDirectory, filePath), 'utf8').match(pattern) ?? []),
  ].sort();
}

try {
  for (const name of ['package.json', 'app.config.ts', 'react-native.config.js', 'assets'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));

  assert.throws(
    () => runPrebuild({ EXPO_PUBLIC_API_URL: 'http://api.example.com' }),
    /must start with https/,
  );
  runPrebuild();

  assert.deepEqual(
    findMatches(
      'android/app/src/main/AndroidManifest.xml',
      /(?<=android\.permission\.)\w+(?="(?![^>]*tools:node="remove"))/g,
    ),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  const xcodeProject = readdirSync(path.join(projectDirectory, 'ios')).find((name) =>
    name.endsWith('.xcodeproj'),
  );
  const findUsageKeys = (filePath: string): string[] =>
    findMatches(
      `ios/${xcodeProject?.replace('.xcodeproj', '')}/${filePath}`,
      /NS\w+UsageDescription/g,
    );
  assert.deepEqual(findUsageKeys('Info.plist'), [DEV_CLIENT_USAGE_KEY, ...EXPECTED_IOS_USAGE_KEYS]);
  for (const language of ['en', 'tr']) {
    assert.deepEqual(
      findUsageKeys(`Supporting/${language}.lproj/InfoPlist.strings`),
      EXPECTED_IOS_USAGE_KEYS,
    );
  }
  console.log('Native projects declare only the expected permissions');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
