import { relative, resolve, sep } from 'node:path';

const DEV_DIRECTORIES = ['dev', 'test', 'bench'];

/** Filters a source map's `sources` to the files that must not be in a release. */
export const findDevSources = (
  sources: string[],
  projectRoot: string,
): string[] =>
  sources
    .map(source => relative(projectRoot, resolve(projectRoot, source)))
    .filter(path =>
      DEV_DIRECTORIES.some(directory => path.startsWith(directory + sep)),
    );
