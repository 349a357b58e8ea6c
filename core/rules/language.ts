import type { Language, Localized } from '../model/language';

export const localize = (text: Localized, language: Language): string =>
  text[language] || text.en;

/**
 * Which of an item's languages someone is given. Spanish is for members,
 * unless the item exists in nothing else.
 */
export const servedLanguage = (
  available: readonly Language[],
  wanted: Language,
  member: boolean,
): Language => {
  const allowed = member ? wanted : 'en';
  return available.includes(allowed) ? allowed : (available[0] ?? 'en');
};
