import type { Command } from 'commander';
import { callEditorApi, fetchList, pathTo } from '../editorApi';
import { inspectFile, notYetStored, upload } from '../mediaFiles';
import { confirm, printRecords, publishAndReport } from './shared';

const storePhoto = async (path: string): Promise<string> => {
  const photo = await inspectFile('image', path);
  await upload(await notYetStored([photo]));
  return photo.key;
};

export const addTeacherCommands = (office: Command): void => {
  const teachers = office
    .command('teachers')
    .description('the teachers who lead the classes');
  teachers
    .command('list')
    .description('list them')
    .action(async () => printRecords(await fetchList('teachers')));
  teachers
    .command('save <id>')
    .description('add a teacher, or change the given fields')
    .option('--name <name>')
    .option('--bio-en <text>')
    .option('--bio-es <text>')
    .option('--photo <file>')
    .action(async (id, { photo, ...fields }) =>
      publishAndReport({
        teachers: [
          { id, ...fields, photo: photo && (await storePhoto(photo)) },
        ],
      }),
    );
  teachers
    .command('withdraw <id>')
    .description('remove a teacher whom no item names')
    .action(id =>
      confirm(
        callEditorApi('delete', pathTo('teachers', id)),
        `Withdrew ${id}.`,
      ),
    );
};
