import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../build/screenshots', import.meta.url),
);

export const getScreenshotPath = (variant, scenarioName, pageNumber = 1) =>
  join(OUTPUT_DIRECTORY, variant, `${scenarioName}.${pageNumber}.png`);
