import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import type { Context } from '../../backend/src/context';
import { publish } from '../../backend/src/publishing/catalog/publish';
import { saveNotice } from '../../backend/src/updates/notices';
import { notices } from '../../backend/src/updates/tables';
import { loadAccounts } from './accounts/loadAccounts';
import { generateCatalog } from './catalog/generate';
import { withMediaShelf } from './mediaShelf';
import { LAST_NOTICE_ID, noticesAbout } from './notices';
import { publicationOf } from './publication';
import { loadTrainings } from './trainings';

/**
 * Fills a backend with the sample catalog and the test logins, once. The last notice marks
 * the database as filled, and a file marks MEDIA_DIR; whichever lacks its mark is filled again.
 */
export async function loadSampleData(context: Context): Promise<void> {
  const mediaMark = join(context.settings.MEDIA_DIR, 'sample-loaded');
  const published = await context.db.$count(
    notices,
    eq(notices.id, LAST_NOTICE_ID),
  );
  if (published && existsSync(mediaMark)) {
    return;
  }

  const items = generateCatalog();
  const publication = await withMediaShelf(context, shelf =>
    publicationOf(items, context.now(), shelf),
  );
  await writeFile(mediaMark, '');
  if (published) {
    return;
  }

  await publish(context, publication);
  await loadAccounts(context, items);
  await loadTrainings(context);
  for (const notice of noticesAbout(items, context.now())) {
    await saveNotice(context, notice);
  }
}
