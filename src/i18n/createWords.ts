import type { Language, Localized } from '@remanso/core/model/language';
import { localize } from '@remanso/core/rules/language';
import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { errorCode } from '../services/http/RequestError';

export interface Words {
  t: TFunction;
  language: Language;
  /** Returns published text in the interface language, falling back to English. */
  pick(text: Localized): string;
  date(
    time: Date | number | string,
    format?: Intl.DateTimeFormatOptions,
  ): string;
  formatNumber(value: number): string;
  /** Returns the user-facing message for a failed request. */
  explain(error: unknown): string;
}

const LONG_DATE: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
};

/** Caches its Intl formatters, which are slow to construct. */
export const createWords = (t: TFunction, language: Language): Words => {
  const getNumberFormatter = once(() => new Intl.NumberFormat(language));
  const getDateFormatter = memoize(
    (format: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(language, format),
    // A formatter keeps the time zone that it was constructed in.
    format => JSON.stringify([format, new Date().getTimezoneOffset()]),
  );

  return {
    t,
    language,
    pick: text => localize(text, language),
    date: (time, format = LONG_DATE) =>
      getDateFormatter(format).format(new Date(time)),
    formatNumber: value => getNumberFormatter().format(value),
    explain: error =>
      t(`errors.${errorCode(error)}`, { defaultValue: t('errors.internal') }),
  };
};
