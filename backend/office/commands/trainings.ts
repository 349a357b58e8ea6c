import type { Training } from '@remanso/core/model/teaching';
import type { TrainingFields } from '@remanso/core/validation/teaching';
import type { Command } from 'commander';
import { formatISO } from 'date-fns/formatISO';
import { kebabCase } from 'lodash-es';
import { callEditorApi, fetchList, pathTo } from '../editorApi';
import { printLines } from '../report';
import { readDecimal, readList } from '../sheet/cells';
import { readCeuCategory } from '../sheet/choices';
import { readDate } from '../sheet/dates';
import { confirm, printRecords } from './shared';

const REQUIRED_FIELDS = [
  'titleEn',
  'priceFull',
  'priceTeacher',
  'currency',
  'checkoutUrl',
];

const readLocalDate = (text: string): string =>
  formatISO(readDate(text), { representation: 'date' });

const toRequestBody = ({
  title,
  description,
  startsOn,
  ...fields
}: Training): object => ({
  ...fields,
  titleEn: title.en,
  titleEs: title.es,
  descriptionEn: description.en,
  descriptionEs: description.es,
  startsOn: startsOn ?? undefined,
});

/** The PUT route replaces the whole training, so `changes` is merged into the stored fields first. */
const saveTraining = async (
  id: string,
  changes: Partial<TrainingFields>,
): Promise<void> => {
  const trainings = await fetchList<Training>('trainings');
  const stored = trainings.find(training => training.id === id);
  const body = stored ? { ...toRequestBody(stored), ...changes } : changes;
  const missingOptions = REQUIRED_FIELDS.filter(field => !(field in body)).map(
    field => `--${kebabCase(field)}`,
  );
  if (missingOptions.length) {
    throw new Error(
      `${id} is a new training, and needs ${missingOptions.join(', ')}.`,
    );
  }
  await callEditorApi('put', pathTo('trainings', id), body);
  printLines([`Saved ${id}.`]);
};

export const addTrainingCommands = (office: Command): void => {
  const trainings = office
    .command('trainings')
    .description('the premium trainings in the Teacher Hub');
  trainings
    .command('list')
    .description('list those on offer')
    .action(async () => printRecords(await fetchList('trainings')));
  trainings
    .command('save <id>')
    .description('add a training, or change the given fields')
    .option('--title-en <text>', 'required for a new one')
    .option('--price-full <amount>', 'required for a new one', readDecimal)
    .option('--price-teacher <amount>', 'required for a new one', readDecimal)
    .option('--currency <code>', 'required for a new one, such as EUR')
    .option('--checkout-url <url>', 'required for a new one')
    .option('--title-es <text>')
    .option('--description-en <text>')
    .option('--description-es <text>')
    .option('--place <text>')
    .option('--starts-on <date>', 'its first day', readLocalDate)
    .option('--ceu-hours <hours>', 'what attending earns', readDecimal)
    .option('--ceu-category <name>', 'what they count as', readCeuCategory)
    .option('--buy-hidden-on <platforms>', 'ios, android or both', readList)
    .action(saveTraining);
  trainings
    .command('withdraw <id>')
    .description('stop offering a training')
    .action(id =>
      confirm(
        callEditorApi('delete', pathTo('trainings', id)),
        `Withdrew ${id}.`,
      ),
    );
  trainings
    .command('credit <id> <email>')
    .description('record the CEU hours of a teacher who attended')
    .option('--hours <hours>', 'if not the training’s own', readDecimal)
    .option('--earned-on <date>', 'if not today', readLocalDate)
    .action((id, email, fields) =>
      confirm(
        callEditorApi('post', pathTo('trainings', id, 'credits'), {
          email,
          ...fields,
        }),
        `Recorded the hours of ${email}.`,
      ),
    );
};
