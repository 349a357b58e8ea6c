import { execSync } from 'node:child_process';
import { cp, lstat, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json';

const OUT = 'dist';

/** The packages that the backend needs, as the lockfile installed them. */
const copyPackages = async (): Promise<void> => {
  const [root, ...folders] = execSync('npm ls --all --omit=dev --parseable', {
    encoding: 'utf8',
  })
    .trim()
    .split(/\r?\n/);
  for (const folder of folders) {
    const isWorkspace = (await lstat(folder)).isSymbolicLink();
    if (!isWorkspace) {
      // What npm nested in backend/ must still be found first.
      const place = relative(root!, folder).replace(/^backend/, 'src');
      await cp(folder, join(OUT, place), {
        recursive: true,
        verbatimSymlinks: true,
      });
    }
  }
};

await rm(OUT, { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', office: 'office/main.ts' },
  outdir: join(OUT, 'src'),
  bundle: true,
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@remanso/core',
  ),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
});
for (const folder of ['assets', 'migrations']) {
  await cp(folder, join(OUT, folder), { recursive: true });
}
await copyPackages();
await writeFile(
  join(OUT, 'package.json'),
  JSON.stringify(
    {
      name: 'remanso-backend',
      version: manifest.version,
      private: true,
      type: 'module',
      scripts: {
        // Without exec, the shell that npm spawns does not forward SIGTERM.
        start: 'exec node --enable-source-maps src/main.js',
        office: 'node src/office.js',
      },
    },
    null,
    2,
  ),
);
console.log(`Built backend/${OUT}, which runs by itself with npm start.`);
