import type { ContentCard } from '../model/catalog';
import type { Entitlement } from '../model/membership';

type Standing = Pick<Entitlement, 'status' | 'expiresAt'>;

/** The dates decide, so a stored status never outlives the store's expiry. */
export const isMember = (
  { status, expiresAt }: Standing,
  now: number,
): boolean =>
  status !== 'none' &&
  status !== 'expired' &&
  expiresAt !== null &&
  now < Date.parse(expiresAt);

export const isLocked = (
  item: Pick<ContentCard, 'isFree'>,
  member: boolean,
): boolean => !item.isFree && !member;
