import { useMemo, type FC, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { createI18n } from '../../i18n/createI18n';
import { selectLanguage } from '../../store/account/accountSlice';

export const LanguageProvider: FC<PropsWithChildren> = ({ children }) => {
  const language = useAppSelector(selectLanguage);
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};
