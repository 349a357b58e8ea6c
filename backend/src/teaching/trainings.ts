import type { Training, TrainingOutline } from '@remanso/core/model/teaching';
import type { TrainingFields } from '@remanso/core/validation/teaching';
import { eq, not } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { Refusal } from '../http/Refusal';
import { trainings } from './tables';

type Row = typeof trainings.$inferSelect;

const toOutline = (row: Row): TrainingOutline => ({
  id: row.id,
  title: { en: row.titleEn, es: row.titleEs },
  description: { en: row.descriptionEn, es: row.descriptionEs },
  place: row.place,
  startsOn: row.startsOn,
  ceuHours: row.ceuHours,
  ceuCategory: row.ceuCategory,
  priceFull: row.priceFull,
  currency: row.currency,
});

const toTraining = (row: Row): Training => ({
  ...toOutline(row),
  priceTeacher: row.priceTeacher,
  checkoutUrl: row.checkoutUrl,
  buyHiddenOn: row.buyHiddenOn,
});

const readOffered = (db: Database): Promise<Row[]> =>
  db
    .select()
    .from(trainings)
    .where(not(trainings.withdrawn))
    .orderBy(trainings.startsOn, trainings.id);

export const listTrainings = async (db: Database): Promise<Training[]> =>
  (await readOffered(db)).map(toTraining);

export const listTrainingOutlines = async (
  db: Database,
): Promise<TrainingOutline[]> => (await readOffered(db)).map(toOutline);

/** Creates or replaces a training, and offers it again if it was withdrawn. */
export const saveTraining = async (
  db: Database,
  id: string,
  fields: TrainingFields,
): Promise<Training> => {
  const startsOn = fields.startsOn ?? null;
  const values = { ...fields, id, startsOn, withdrawn: false };
  const [row] = await db
    .insert(trainings)
    .values(values)
    .onConflictDoUpdate({ target: trainings.id, set: values })
    .returning();
  return toTraining(row!);
};

export const withdrawTraining = async (
  db: Database,
  id: string,
): Promise<void> => {
  const { rowCount } = await db
    .update(trainings)
    .set({ withdrawn: true })
    .where(eq(trainings.id, id));
  if (!rowCount) {
    throw new Refusal('not_found', `No training has the id ${id}.`);
  }
};
