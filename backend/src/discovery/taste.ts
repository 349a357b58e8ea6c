import type { User } from '@remanso/core/model/account';
import { LEVELS, type ContentCard } from '@remanso/core/model/catalog';
import { LANGUAGES, type Language } from '@remanso/core/model/language';
import { servedLanguage } from '@remanso/core/rules/language';
import { and, desc, eq, not } from 'drizzle-orm';
import { readUser } from '../account/queries';
import type { Context } from '../context';
import { hasMembership } from '../membership/entitlements';
import { practiceSessions } from '../practice/tables';
import type { Tag } from '../search/concepts';
import { noItems, type ItemSet } from '../search/postings';
import { candidatesOf } from '../search/search';
import type { SearchIndex } from '../search/searchIndex';

/** What may be offered to one account, and what it has been practising. */
export interface Taste {
  index: SearchIndex;
  user: User;
  language: Language;
  /** The items of its latest sessions, newest first. */
  history: ContentCard[];
  practised: ItemSet;
  /** What it can play, at or below its level and free of the poses it avoids. */
  suitable: ItemSet;
}

const RECENT_SESSIONS = 60;

/** Offered only to those who have chosen them before. */
const SPECIAL_STYLES = ['prenatal', 'postnatal', 'chair'];

export const readTaste = async (
  context: Context,
  userId: string,
): Promise<Taste> => {
  const { db, catalog, now } = context;
  const [user, member, sessions] = await Promise.all([
    readUser(db, userId),
    hasMembership(context, userId),
    db
      .select({ contentId: practiceSessions.contentId })
      .from(practiceSessions)
      .where(
        and(eq(practiceSessions.userId, userId), not(practiceSessions.deleted)),
      )
      .orderBy(desc(practiceSessions.localDate))
      .limit(RECENT_SESSIONS),
  ]);
  const index = catalog.index();
  const { tagged, listings } = index;
  const language = servedLanguage(LANGUAGES, user.language, member);

  const positions = sessions.flatMap(
    ({ contentId }) => index.positions.get(contentId) ?? [],
  );
  const history = positions.map(position => listings[position]!.card);
  const practised = noItems(listings.length);
  positions.forEach(position => practised.add(position));

  const suitable = candidatesOf(
    index,
    { without: user.avoided },
    now().getTime(),
  );
  const needs: Tag[][] = [
    ['format:video', 'format:audio'],
    member ? ['access:free', 'access:members'] : ['access:free'],
    ['language:en', `language:${language}`],
    LEVELS.slice(0, LEVELS.indexOf(user.level) + 1).map(
      (level): Tag => `level:${level}`,
    ),
  ];
  needs.forEach(tags => suitable.intersection(tagged.anyOf(tags)));
  const unchosen = SPECIAL_STYLES.filter(
    style => !history.some(({ styles }) => styles.includes(style)),
  );
  suitable.difference(
    tagged.anyOf(unchosen.map((style): Tag => `style:${style}`)),
  );

  return { index, user, language, history, practised, suitable };
};
