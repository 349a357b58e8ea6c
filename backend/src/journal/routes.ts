import { journalQuerySchema } from '@remanso/core/validation/membership';
import { memoize } from 'lodash-es';
import { readAccount } from '../account/queries';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { route, type Route } from '../http/route';
import { renderJournal } from './renderJournal';
import { JOURNAL_STRINGS } from './strings';

// The PDF has no per-user content, so each language is rendered once per process.
const getJournal = memoize(renderJournal);

export const createJournalRoutes = (context: Context): Route[] => [
  route({
    method: 'get',
    path: '/journal',
    access: 'account',
    query: journalQuerySchema,
    async handle({ userId, query, res }) {
      const { user, entitlement } = await readAccount(context, userId);
      if (!entitlement.journalUnlocked) {
        throw new Refusal('annual_only');
      }
      const language = query.language ?? user.language;
      const journal = await getJournal(language);
      res
        .attachment(JOURNAL_STRINGS[language].fileName)
        .set('Cache-Control', 'no-store')
        .send(journal);
    },
  }),
];
