import { fileURLToPath } from 'node:url';

/** A file that ships beside the code, such as `migrations` or `assets/…`. */
export const shippedPath = (relative: string): string =>
  fileURLToPath(new URL(`../${relative}`, import.meta.url));
