import type { Term } from '@remanso/core/model/vocabulary';
import { groupBy } from 'lodash-es';
import { poseFamilies, terms } from '../catalog/tables';
import type { Database } from '../db/connect';
import { shippedTerms } from './shipped';

/** Adds the shipped terms that are missing, so editors' changes stand. */
export const seedVocabulary = (db: Database): Promise<void> =>
  db.transaction(async tx => {
    const shipped = shippedTerms();
    const inserted = await tx
      .insert(terms)
      .values(
        shipped.map(term => ({
          ...term,
          nameEn: term.name.en,
          nameEs: term.name.es,
        })),
      )
      .onConflictDoNothing()
      .returning({ id: terms.id });
    const added = new Set(inserted.map(({ id }) => id));
    const memberships = shipped
      .filter(({ id }) => added.has(id))
      .flatMap(({ id, families }) =>
        families.map(familyId => ({ poseId: id, familyId })),
      );
    if (memberships.length > 0) {
      await tx.insert(poseFamilies).values(memberships);
    }
  });

export const readTerms = async (db: Database): Promise<Term[]> => {
  const rows = await db.select().from(terms).orderBy(terms.nameEn, terms.id);
  const memberships = await db.select().from(poseFamilies);
  const byPose = new Map(Object.entries(groupBy(memberships, 'poseId')));
  return rows.map(({ nameEn, nameEs, ...term }) => ({
    ...term,
    name: { en: nameEn, es: nameEs },
    families: byPose.get(term.id)?.map(({ familyId }) => familyId) ?? [],
  }));
};
