import { afterAll, expect, inject, test } from 'vitest';
import { createDeployment } from '../../bench/support/deployment';
import { videoOf } from '../support/media';
import { holdLocks } from '../support/locks';

const deployment = await createDeployment(inject('buildDirectory'));
afterAll(deployment.close);

test('an import whose backend is killed publishes nothing, and a rerun completes it', async () => {
  await deployment.writeInput('flow.mp4', videoOf(600));
  const sheetPath = await deployment.writeInput(
    'library.csv',
    'id,type,title_en,teacher,media_en\nflow,practice,Morning Flow,Ana Ruiz,flow.mp4',
  );
  const killedInstance = await deployment.startInstance();
  // The change log is the last table that a publication writes, so this blocks it just before commit.
  const lock = await holdLocks(
    deployment.settings.DATABASE_URL,
    'lock table editor_changes',
  );

  const failedImport = killedInstance
    .runOffice('import', sheetPath)
    .catch(error => error);
  await lock.waitForBlockedQuery();
  process.kill(killedInstance.pid, 'SIGKILL');
  expect(await failedImport).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('run this again'),
  });
  await lock.commit();

  const restartedInstance = await deployment.startInstance();
  expect(await restartedInstance.runOffice('import', sheetPath)).toContain(
    '1 new item, 0 changed, 0 unchanged, 1 new teacher, 0 uploads',
  );
});
