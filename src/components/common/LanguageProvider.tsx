import { useMemo, type FC, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { WordsContext } from '../../hooks/useWords';
import { createI18n } from '../../i18n/createI18n';
import { createWords } from '../../i18n/createWords';
import { selectLanguage } from '../../store/account/accountSlice';

/** Calls `useTranslation` once for the whole app, because each call clones the i18next instance. */
export const LanguageProvider: FC<PropsWithChildren> = ({ children }) => {
  const language = useAppSelector(selectLanguage);
  const i18n = useMemo(() => createI18n(language), [language]);
  const { t } = useTranslation('translation', { i18n });
  const words = useMemo(() => createWords(t, language), [t, language]);
  return <WordsContext value={words}>{children}</WordsContext>;
};
