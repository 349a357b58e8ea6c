import { createOfficeCommand } from './office';

// npm runs a script in the project's root, but files are named from where it was typed.
process.chdir(process.env.INIT_CWD ?? '.');

try {
  await createOfficeCommand().parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
