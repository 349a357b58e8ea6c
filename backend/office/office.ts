import { Command } from 'commander';
import { addLogCommand } from './commands/changeLog';
import { addItemCommands } from './commands/items';
import { addMemberCommands } from './commands/members';
import { addNoticeCommands } from './commands/notices';
import { addTeacherCommands } from './commands/teachers';
import { addTermCommands } from './commands/terms';
import { addTrainingCommands } from './commands/trainings';

export const createOfficeCommand = (): Command => {
  const office = new Command('npm run office --')
    .description(
      'Publishes to the Remanso backend at PUBLIC_URL, with the key in EDITOR_KEY.',
    )
    .showHelpAfterError('Add --help to see how it is used.');
  addItemCommands(office);
  addTeacherCommands(office);
  addTermCommands(office);
  addNoticeCommands(office);
  addTrainingCommands(office);
  addMemberCommands(office);
  addLogCommand(office);
  return office;
};
