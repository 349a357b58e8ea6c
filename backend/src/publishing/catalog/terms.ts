import type {
  TermChange,
  TermRecord,
} from '@remanso/core/validation/publishing';
import { map, uniq } from 'lodash-es';
import { poseFamilies, terms } from '../../catalog/tables';
import { isAnyOf, replaceRows, upsertRows } from '../../db/bulk';
import type { Database } from '../../db/connect';
import { readTerms } from '../../vocabulary/queries';
import { overlay } from '../records';
import { planSection, type Complain, type Plan } from './plan';
import { termLookup } from './tags';

export const readTermRecords = async (db: Database): Promise<TermRecord[]> =>
  (await readTerms(db)).map(({ name, families, ...term }) => ({
    ...term,
    nameEn: name.en,
    nameEs: name.es,
    families: families.toSorted(),
  }));

const familyIds = (
  names: string[],
  vocabulary: Map<string, TermRecord>,
  complain: Complain,
): string[] => {
  const families = termLookup(
    'family',
    [...vocabulary.values()].filter(({ kind }) => kind === 'family'),
  );
  for (const name of names.filter(one => !families.find(one))) {
    complain('families', families.unknown(name));
  }
  return uniq(names.flatMap(name => families.find(name)?.id ?? [])).sort();
};

export const planTerms = (
  plan: Plan,
  changes: TermChange[],
  records: Map<string, TermRecord>,
): Promise<TermRecord[]> =>
  planSection(plan, {
    section: 'terms',
    changes,
    records,
    apply(change, stored, complain) {
      const { id, kind = stored?.kind, nameEn = stored?.nameEn } = change;
      if (!kind || !nameEn) {
        complain(kind ? 'nameEn' : 'kind', 'a new term needs this');
        return undefined;
      }
      if (stored && kind !== stored.kind) {
        complain('kind', `“${id}” is already a ${stored.kind}`);
      }
      const term = overlay<TermRecord>(
        stored ?? {
          id,
          kind,
          nameEn,
          nameEs: null,
          sanskrit: null,
          aliases: [],
          families: [],
          exclusive: false,
        },
        change,
      );
      return { ...term, families: familyIds(term.families, records, complain) };
    },
  });

export const writeTerms = async (
  tx: Database,
  records: TermRecord[],
): Promise<void> => {
  await upsertRows(tx, terms, records);
  await replaceRows(
    tx,
    poseFamilies,
    isAnyOf(poseFamilies.poseId, map(records, 'id')),
    records.flatMap(({ id, families }) =>
      families.map(familyId => ({ poseId: id, familyId })),
    ),
  );
};
