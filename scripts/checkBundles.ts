// Builds both release bundles, compiles them with Hermes, and checks their size and content.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const OUTPUT_DIRECTORY = '.cache/bundles';
const HERMES_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
/** Test code, and the dev server's test login, logged codes and fake providers. */
const DEV_CODE_PATTERN =
  /\/dev\/(sessions|codes|apple|google)|FakePushService|createTestServices/;

function buildBundle(platform: string): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  // Like the native builds, this leaves minification to Hermes.
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --assets-dest ${OUTPUT_DIRECTORY}/${platform}`;
  execFileSync('react-native', ['bundle', ...options.split(' ')], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return bundlePath;
}

/** Returns the size of the bytecode. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const options = ['-emit-binary', '-O', '-output-source-map', '-w'];
  execFileSync(HERMES_PATH, [...options, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return statSync(bytecodePath).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform);
  const byteCount = compileBundle(bundlePath);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);

  assert(
    byteCount < MAX_BYTECODE_BYTES,
    `The ${platform} bytecode is ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
  );
  const devCode = DEV_CODE_PATTERN.exec(readFileSync(bundlePath, 'utf8'))?.[0];
  assert(!devCode, `The ${platform} bundle contains dev code: ${devCode}`);
}
