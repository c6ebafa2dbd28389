// Builds and checks the release JavaScript bundle of each platform.
import assert from 'node:assert';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundle';
const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// The worklets plugin embeds a worklet's source under the name <function>_<file>.
const TRANSFORMED_WORKLET_PATTERN = /function resolvePosition_placementTs\d*\(/;

function buildBundle(platform, bundlePath) {
  // Unminified, as the native builds bundle for Hermes.
  const options = `--platform ${platform} --entry-file index.js --dev false --minify false --reset-cache --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    ...options.split(' '),
  ]);
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  execFileSync(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

function listDevelopmentSources(bundlePath) {
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
    .sources.map(source => path.relative('.', source))
    .filter(source => /^(dev|test|e2e|bench)[\\/]/.test(source));
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  buildBundle(platform, bundlePath);
  const byteCount = compileBytecode(bundlePath);
  const developmentSources = listDevelopmentSources(bundlePath);

  assert(
    TRANSFORMED_WORKLET_PATTERN.test(readFileSync(bundlePath, 'utf8')),
    `${bundlePath} was not transformed by react-native-worklets/plugin`,
  );
  assert(
    developmentSources.length === 0,
    `${bundlePath} includes ${developmentSources.join(', ')}`,
  );
  assert(
    byteCount < MAX_BYTECODE_BYTES,
    `${platform} bytecode is ${byteCount} bytes; expected under ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
}
