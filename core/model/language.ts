export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Published text. `es` is null where there is no translation. */
export interface Localized {
  en: string;
  es: string | null;
}

export type ByLanguage<T> = Partial<Record<Language, T>>;
