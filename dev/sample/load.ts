import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import type { Context } from '../../backend/src/context';
import { saveNotice } from '../../backend/src/updates/notices';
import { notices } from '../../backend/src/updates/tables';
import { generateCatalog } from './catalog/generate';
import { LAST_NOTICE_ID, noticesAbout } from './notices';
import { publishCatalog } from './publishCatalog';

/**
 * Fills a backend with the sample catalog and the test logins, once. The last notice
 * and a file in MEDIA_DIR mark a finished load; without either, it all runs again.
 */
export async function loadSampleData(context: Context): Promise<void> {
  const marker = join(context.settings.MEDIA_DIR, 'sample-loaded');
  if (
    existsSync(marker) &&
    (await context.db.$count(notices, eq(notices.id, LAST_NOTICE_ID)))
  ) {
    return;
  }
  const items = generateCatalog();
  await publishCatalog(context, items);
  for (const notice of noticesAbout(items, context.now())) {
    await saveNotice(context, notice);
  }
  await writeFile(marker, '');
}
