import { randomUUID } from 'node:crypto';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const ago = ms => new Date(Date.now() - ms).toISOString();

/** A progress record as a phone sends it. */
export const placeOf = (contentId, fields) => ({
  contentId,
  positionSec: 360,
  percent: 60,
  updatedAt: ago(0),
  ...fields,
});

/** A session as a phone sends it, played without a pause. */
export const sessionOf = (
  contentId,
  { startedAt = ago(0), secondsPlayed = 600, ...fields } = {},
) => ({
  id: randomUUID(),
  contentId,
  startedAt,
  timeZone: 'UTC',
  secondsPlayed,
  updatedAt: new Date(
    Date.parse(startedAt) + secondsPlayed * 1000,
  ).toISOString(),
  ...fields,
});
