import type { Language } from '../model/language';

/** A date such as `2027-01-07` in words, the same day in every time zone. */
export const printedDay = (day: string, language: Language): string =>
  new Intl.DateTimeFormat(language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  }).format(new Date(day));
