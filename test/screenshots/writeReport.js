import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { range } from 'lodash-es';
import { writeComposite } from './composite.js';
import { getScreenshotPath, OUTPUT_DIRECTORY } from './output.js';
import { SCENARIOS } from './scenarios/index.js';
import { ALL_VARIANTS } from './variants.js';

const renderFigure = (variant, { name, pageCount = 1 }) => {
  const images = range(1, pageCount + 1)
    .map(pageNumber => getScreenshotPath(variant, name, pageNumber))
    .filter(existsSync)
    .map(path => relative(OUTPUT_DIRECTORY, path))
    .map(
      url =>
        `<a href="${url}"><img src="${url}" alt="${name}" loading="lazy"></a>`,
    );
  return images.length === 0
    ? ''
    : `<figure><figcaption>${variant}</figcaption>${images.join(' ')}</figure>`;
};

const renderScenario = scenario => `<h2>${scenario.name}</h2>
<section>${ALL_VARIANTS.map(variant => renderFigure(variant, scenario)).join('')}</section>`;

const renderIndex = () => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Remanso screenshots</title>
<style>
  body { margin: 24px; font: 14px system-ui; background: #dfe6e3 }
  section { display: flex; gap: 24px; overflow-x: auto }
  figure { margin: 0; white-space: nowrap }
  img { height: 568px; margin-top: 8px; border-radius: 12px }
</style>
<h1>Remanso screenshots</h1>
${SCENARIOS.map(renderScenario).join('\n')}`;

/** Indexes every screenshot on disk, including those of earlier runs. */
export default async function writeReport() {
  const indexPath = join(OUTPUT_DIRECTORY, 'index.html');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(indexPath, renderIndex());
  await writeComposite();
  console.log(`\nScreenshots: ${indexPath}`);
}
