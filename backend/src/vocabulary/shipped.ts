import { readFileSync } from 'node:fs';
import { TERM_KINDS, type Term } from '@remanso/core/model/vocabulary';
import Papa from 'papaparse';
import { shippedPath } from '../paths';

interface Row {
  id: string;
  sanskrit: string;
  en: string;
  es: string;
  aliases: string;
  families?: string;
}

const list = (cell?: string): string[] => (cell ? cell.split('|') : []);

/** The vocabulary that Remanso starts with: one sheet for each kind of term. */
export const shippedTerms = (): Term[] =>
  TERM_KINDS.flatMap(kind =>
    Papa.parse<Row>(
      readFileSync(shippedPath(`assets/vocabulary/${kind}.csv`), 'utf8'),
      { header: true, skipEmptyLines: true },
    ).data.map(({ id, sanskrit, en, es, aliases, families }) => ({
      id,
      kind,
      name: { en, es },
      sanskrit: sanskrit || null,
      aliases: list(aliases),
      families: list(families),
      exclusive: false,
    })),
  );
