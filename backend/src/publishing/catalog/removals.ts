import { eq } from 'drizzle-orm';
import { nextRevision } from '../../catalog/revision';
import {
  contentItems,
  contentTerms,
  poseFamilies,
  teachers,
  terms,
} from '../../catalog/tables';
import type { Database } from '../../db/connect';
import { Refusal } from '../../http/Refusal';
import { shippedTerms } from '../../vocabulary/shipped';
import { awaitTurn } from './publish';

const refuseIfNamed = (id: string, count: number, by: string): void => {
  if (count) {
    throw new Refusal(
      'still_in_use',
      `${id} is still named by ${count} of the ${by}.`,
    );
  }
};

const remove = async (
  tx: Database,
  table: typeof teachers | typeof terms,
  id: string,
): Promise<void> => {
  await nextRevision(tx);
  const { rowCount } = await tx.delete(table).where(eq(table.id, id));
  if (!rowCount) {
    throw new Refusal('not_found', `Nothing has the id ${id}.`);
  }
};

export const removeTeacher = async (
  tx: Database,
  id: string,
): Promise<void> => {
  await awaitTurn(tx);
  refuseIfNamed(
    id,
    await tx.$count(contentItems, eq(contentItems.teacherId, id)),
    'items',
  );
  await remove(tx, teachers, id);
};

export const removeTerm = async (tx: Database, id: string): Promise<void> => {
  if (shippedTerms().some(term => term.id === id)) {
    throw new Refusal(
      'still_in_use',
      `${id} ships with Remanso: it can be changed, but not removed.`,
    );
  }
  await awaitTurn(tx);
  refuseIfNamed(
    id,
    await tx.$count(contentTerms, eq(contentTerms.termId, id)),
    'items',
  );
  refuseIfNamed(
    id,
    await tx.$count(poseFamilies, eq(poseFamilies.familyId, id)),
    'poses',
  );
  await tx.delete(poseFamilies).where(eq(poseFamilies.poseId, id));
  await remove(tx, terms, id);
};
