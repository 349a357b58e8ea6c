import { execFileSync } from 'node:child_process';

/** Returns the command's stdout. Throws if it exits with a non-zero status. */
export const runCommand = (command: string, args: string[]): string =>
  execFileSync(command, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
