import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { findDevSources } from './findDevSources';
import { runCommand } from './runCommand';
import { verifyAutolinking, type Platform } from './verifyAutolinking';

const PLATFORMS: Platform[] = ['android', 'ios'];
const PLACEHOLDER_API_URL = 'https://api.remanso.invalid';
const HERMESC_HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}-bin/hermesc`;

const runCodegen = (platform: Platform, outputDirectory: string): void => {
  runCommand('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}/codegen`,
  ]);
};

/** Returns the path of the JavaScript bundle. Its source map is at `<path>.map`. */
const buildBundle = (platform: Platform, outputDirectory: string): string => {
  const bundlePath = `${outputDirectory}/index.bundle`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
};

const verifySources = (bundlePath: string): void => {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(
    sources.includes(resolve('index.js')),
    `${bundlePath}.map does not list index.js by its absolute path.`,
  );
  const devSources = findDevSources(sources, process.cwd());
  assert(
    devSources.length === 0,
    `${bundlePath} contains development code: ${devSources.join(', ')}`,
  );
};

/** Returns the path of the Hermes bytecode. */
const compileBytecode = (bundlePath: string): string => {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
};

if (!process.env.API_URL) {
  process.env.API_URL = PLACEHOLDER_API_URL;
  console.log(`API_URL is not set. Using ${PLACEHOLDER_API_URL}.`);
}

for (const platform of PLATFORMS) {
  console.log(`Building for ${platform}...`);
  const outputDirectory = `build/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  verifyAutolinking(platform);
  runCodegen(platform, outputDirectory);
  const bundlePath = buildBundle(platform, outputDirectory);
  verifySources(bundlePath);
  const bytecodePath = compileBytecode(bundlePath);

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`Wrote ${bytecodePath} (${megabytes.toFixed(1)} MB).`);
}
