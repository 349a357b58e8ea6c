import { execSync } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BUILD_DIRECTORY } from '../../bench/support/production';

/** Builds the backend and copies it out of the checkout, so that it cannot resolve the checkout's packages. */
export default async function buildProduction(project) {
  const buildDirectory = await mkdtemp(join(tmpdir(), 'remanso-build-'));
  execSync('npm run build -w backend');
  await cp(BUILD_DIRECTORY, buildDirectory, {
    recursive: true,
    verbatimSymlinks: true,
  });
  project.provide('buildDirectory', buildDirectory);
  return () => rm(buildDirectory, { recursive: true });
}
