import { millisecondsInDay } from 'date-fns/constants';

/** Unlike date-fns's `subDays`, it takes fractions of a day. */
export const daysBefore = (now: Date, days: number): Date =>
  new Date(now.getTime() - days * millisecondsInDay);
