import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';

// The lookbehind keeps matching linear on a long run of carriage returns.
const LINE_ENDING = /(?<!\r)\r+\n|\r/g;

/** A file's text with plain line ends and no BOM, or null if it is not UTF-8. */
export const readUtf8 = async (path: string): Promise<string | null> => {
  const bytes = await readFile(path);
  return isUtf8(bytes) && !bytes.includes(0)
    ? new TextDecoder().decode(bytes).replace(LINE_ENDING, '\n')
    : null;
};
