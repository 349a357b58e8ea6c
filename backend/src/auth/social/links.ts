import type { Provider } from '@remanso/core/model/signIn';
import { addMinutes } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/connect';
import { signedClaims, type SignedClaims } from '../signedClaims';
import { identities } from '../tables';

const TICKET_LIFE_MIN = 30;

/** A person as a provider has just shown them to us. */
export interface Link {
  provider: Provider;
  subject: string;
  sealedToken?: string;
  displayName?: string;
}

export const findLinkedUserId = async (
  db: Database,
  { provider, subject }: Link,
): Promise<string | undefined> => {
  const [row] = await db
    .select({ userId: identities.userId })
    .from(identities)
    .where(
      and(eq(identities.provider, provider), eq(identities.subject, subject)),
    );
  return row?.userId;
};

/** An identity stays with its first account, and keeps its token until a newer comes. */
export const saveLink = async (
  db: Database,
  userId: string,
  { provider, subject, sealedToken }: Link,
): Promise<void> => {
  await db
    .insert(identities)
    .values({ provider, subject, userId, sealedToken })
    .onConflictDoUpdate({
      target: [identities.provider, identities.subject],
      set: { provider, sealedToken },
    });
};

const tickets = ({ settings }: Context): SignedClaims<Link> =>
  signedClaims(settings.SECRET_KEY, 'link-ticket');

/** Carries a link while its owner proves an e-mail address. */
export const issueTicket = (context: Context, link: Link): string =>
  tickets(context).sign(link, addMinutes(context.now(), TICKET_LIFE_MIN));

export const readTicket = (context: Context, ticket = ''): Link | undefined =>
  tickets(context).read(ticket, context.now());
