import type { Language } from '@remanso/core/model/language';
import { createInstance, type i18n } from 'i18next';
import { account } from './strings/account';
import { catalog } from './strings/catalog';
import { common } from './strings/common';
import { explore } from './strings/explore';
import { home } from './strings/home';
import { learning } from './strings/learning';
import { library } from './strings/library';
import { membership } from './strings/membership';
import { player } from './strings/player';
import { practice } from './strings/practice';
import { teaching } from './strings/teaching';

const stringsIn = (language: Language) => ({
  common: common[language],
  account: account[language],
  catalog: catalog[language],
  explore: explore[language],
  home: home[language],
  learning: learning[language],
  library: library[language],
  membership: membership[language],
  player: player[language],
  practice: practice[language],
  teaching: teaching[language],
  errors: {
    ...common[language].errors,
    ...account[language].errors,
    ...learning[language].errors,
    ...library[language].errors,
    ...membership[language].errors,
    ...practice[language].errors,
    ...teaching[language].errors,
  },
});

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof stringsIn> };
  }
}

export const createI18n = (language: Language): i18n => {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation: stringsIn(language) } },
    initAsync: false,
    // React Native draws strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
};
