import type { Language, Localized } from '@remanso/core/model/language';
import { localize } from '@remanso/core/rules/language';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCode } from '../services/http/RequestError';

export interface Words {
  t: TFunction;
  language: Language;
  /** Published text, in the interface's language where it has it. */
  pick(text: Localized): string;
  date(
    time: Date | number | string,
    format?: Intl.DateTimeFormatOptions,
  ): string;
  /** What to tell someone whose request failed. */
  explain(error: unknown): string;
}

const LONG_DATE: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
};

export const useWords = (): Words => {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(
    () => ({
      t,
      language,
      pick: text => localize(text, language),
      date: (time, format = LONG_DATE) =>
        new Intl.DateTimeFormat(language, format).format(new Date(time)),
      explain: error =>
        t(`errors.${errorCode(error)}`, { defaultValue: t('errors.internal') }),
    }),
    [t, language],
  );
};
