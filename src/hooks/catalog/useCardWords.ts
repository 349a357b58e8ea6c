import type { ContentCard, ContentType } from '@remanso/core/model/catalog';
import type { Language, Localized } from '@remanso/core/model/language';
import { wholeMinutes } from '@remanso/core/rules/duration';
import { localize, servedLanguage } from '@remanso/core/rules/language';
import { useIsMember } from '../useAccount';
import { useWords } from '../useWords';
import { useVocabulary } from './useVocabulary';

/** How an item reads for this account: Spanish content is for members. */
export interface CardWords {
  text(text: Localized): string;
  title(card: ContentCard): string;
  /** Its style, or else its type. */
  kind(card: ContentCard): string;
  servedIn(card: ContentCard): Language;
  durationSec(card: ContentCard): number;
  length(card: ContentCard): string;
}

const PARTS: Partial<Record<ContentType, 'days' | 'episodes'>> = {
  challenge: 'days',
  docuseries: 'episodes',
};

export const useCardWords = (): CardWords => {
  const { t, language } = useWords();
  const { nameOf } = useVocabulary();
  const member = useIsMember();

  const words: CardWords = {
    text: text => localize(text, member ? language : 'en'),
    title: card => words.text(card.title),
    kind: ({ styles: [style], type, recordings }) =>
      (recordings.length > 0 && style && nameOf(style)) ||
      t(`catalog.types.${type}`),
    servedIn: card => servedLanguage(card.languages, language, member),
    durationSec: card =>
      (
        card.recordings.find(
          recording => recording.language === words.servedIn(card),
        ) ?? card
      ).durationSec,
    length: card =>
      card.lessonIds
        ? t(`catalog.${PARTS[card.type] ?? 'lessons'}`, {
            count: card.lessonIds.length,
          })
        : t(card.format === 'text' ? 'catalog.reading' : 'common.minutes', {
            count: wholeMinutes(words.durationSec(card)),
          }),
  };
  return words;
};
