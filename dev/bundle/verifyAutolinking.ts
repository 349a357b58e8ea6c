import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { readJsonOutput } from './runCommand';

const NATIVE_DIRECTORIES = { android: ['android'], ios: ['ios', 'apple'] };

export type Platform = keyof typeof NATIVE_DIRECTORIES;

const runAutolinking = <Output>(command: string, platform: string): Output =>
  readJsonOutput('expo-modules-autolinking', [
    command,
    `--platform=${platform}`,
    '--json',
  ]);

const listNativeDependencies = (platform: Platform): string[] => {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies).filter(name =>
    NATIVE_DIRECTORIES[platform].some(directory =>
      existsSync(`node_modules/${name}/${directory}`),
    ),
  );
};

const listLinkedPackages = (platform: Platform): string[] => {
  const { dependencies } = runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.keys(dependencies),
    ...modules.map(module => module.packageName),
  ];
};

/** Throws unless every dependency with native code is linked, and installed once. */
export const verifyAutolinking = (platform: Platform): void => {
  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = listNativeDependencies(platform).filter(
    name => !linkedPackages.includes(name),
  );
  assert(
    unlinkedPackages.length === 0,
    `Native packages not linked on ${platform}: ${unlinkedPackages.join(', ')}`,
  );

  // `verify` exits with status 0 even when it finds duplicates.
  const { duplicates } = runAutolinking<{ duplicates: { name: string }[] }>(
    'verify',
    platform,
  );
  const duplicateNames = duplicates.map(({ name }) => name);
  assert(
    duplicateNames.length === 0,
    `Native packages installed more than once: ${duplicateNames.join(', ')}`,
  );
};
