/** Exports the iOS and Android production bundles and fails if either holds development code. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing)\//;

// The Hermes compiler has no Linux build for Arm.
const bytecodeOptions =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeOptions],
  {
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: 'inherit',
  },
);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources: string[] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );

  assert(
    sources.some((source) => /^\/?src\/App\.tsx$/.test(source)),
    `${platform} source map does not list src/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
