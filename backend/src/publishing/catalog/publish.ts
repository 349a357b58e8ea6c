import type { Difference, Fault, Media } from '@remanso/core/model/publishing';
import type { Publication } from '@remanso/core/validation/publishing';
import { sql } from 'drizzle-orm';
import { compact, map, uniq } from 'lodash-es';
import { nextRevision } from '../../catalog/revision';
import type { Context } from '../../context';
import type { Database } from '../../db/connect';
import { settleCourses } from '../../learning/completion';
import { logChanges } from '../changeLog';
import { drawDefaultPosters } from '../media/defaultPosters';
import { findMedia } from '../media/store';
import { byId } from '../records';
import { mergeFaults, refusalOf } from './faults';
import { ITEM_MEDIA_FIELDS } from './mediaFields';
import type { Plan } from './plan';
import { planItems, type Known } from './planItems';
import { readItemRecords, relatedItemIds } from './readItems';
import { planTeachers, readTeacherRecords, writeTeachers } from './teachers';
import { planTerms, readTermRecords, writeTerms } from './terms';
import { writeItems } from './writeItems';

interface Options {
  /** Only says what would change, as if this media were already stored. */
  dryRun?: { media: Media[] };
  /** Faults that are already known, to be reported with the rest. */
  faults?: Fault[];
}

const readKnown = async (
  tx: Database,
  { items = [], teachers }: Publication,
  promised: Media[] = [],
): Promise<Known> => {
  const ids = map(items, 'id');
  const stored = await readItemRecords(
    tx,
    uniq([
      ...ids,
      ...items.flatMap(({ lessons = [] }) => lessons),
      ...(await relatedItemIds(tx, ids)),
    ]),
  );
  const keys = [...stored, ...items]
    .flatMap(item => ITEM_MEDIA_FIELDS.map(field => item[field]))
    .concat(map(teachers, 'photo'));
  const media = [...promised, ...(await findMedia(tx, compact(uniq(keys))))];
  return {
    terms: byId(await readTermRecords(tx)),
    teachers: byId(await readTeacherRecords(tx)),
    items: byId(stored),
    media: new Map(media.map(one => [one.key, one])),
  };
};

/** Editors take turns, so that what was checked is what is written. */
export const awaitTurn = async (tx: Database): Promise<void> => {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext('remanso:publish'))`,
  );
};

/** Publishes all of it, or refuses with every fault. Returns what changed. */
export const publish = async (
  context: Context,
  publication: Publication,
  { dryRun, faults = [] }: Options = {},
): Promise<Difference[]> => {
  const plan: Plan = { faults: [], differences: [] };
  await context.publishingDb.transaction(async tx => {
    await awaitTurn(tx);
    const now = context.now();
    const known = await readKnown(tx, publication, dryRun?.media);
    const terms = await planTerms(plan, publication.terms ?? [], known.terms);
    const teachers = await planTeachers(
      plan,
      publication,
      known.teachers,
      known.media,
    );
    const items = await planItems(
      plan,
      publication.items ?? [],
      known,
      now.toISOString(),
    );
    if (faults.length || plan.faults.length) {
      throw refusalOf(mergeFaults(faults, plan.faults));
    }
    if (dryRun || !plan.differences.length) {
      return;
    }

    await drawDefaultPosters(
      context.settings.MEDIA_DIR,
      items.filter(({ poster }) => !poster),
    );
    const revision = await nextRevision(tx);
    await writeTerms(tx, terms);
    await writeTeachers(tx, teachers);
    await writeItems(tx, items, { revision, now, media: known.media });
    const relisted = plan.differences.filter(({ fields }) =>
      fields.includes('lessons'),
    );
    await settleCourses(tx, map(relisted, 'id'), now);
    await logChanges(
      tx,
      now,
      plan.differences.map(({ section, id, action, fields }) => ({
        action,
        subject: `${section}/${id}`,
        fields,
      })),
    );
  });
  await context.catalog.refresh();
  return plan.differences;
};
