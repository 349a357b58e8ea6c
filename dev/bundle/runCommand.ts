import { execFileSync } from 'node:child_process';

/** Throws if the command exits with a non-zero status. */
export const runCommand = (command: string, args: string[]): void => {
  execFileSync(command, args, { stdio: 'inherit' });
};

export const readJsonOutput = <Output>(
  command: string,
  args: string[],
): Output => JSON.parse(execFileSync(command, args, { encoding: 'utf8' }));
