import { Command } from 'commander';
import { addLogCommand } from './commands/changeLog';
import { addItemCommands } from './commands/items';
import { addNoticeCommands } from './commands/notices';
import { addTeacherCommands } from './commands/teachers';
import { addTermCommands } from './commands/terms';

// npm runs a script in the project's root, but files are named from where it was typed.
process.chdir(process.env.INIT_CWD ?? '.');

const office = new Command('npm run office --')
  .description(
    'Publishes to the Remanso backend at PUBLIC_URL, with the key in EDITOR_KEY.',
  )
  .showHelpAfterError('Add --help to see how it is used.');

addItemCommands(office);
addTeacherCommands(office);
addTermCommands(office);
addNoticeCommands(office);
addLogCommand(office);

await office.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
