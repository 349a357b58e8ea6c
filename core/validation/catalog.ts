import { array, object } from 'yup';
import { LANGUAGES } from '../model/language';
import { MAX_PHRASE_LENGTH } from '../model/search';
import { choice, slug, text } from './fields';

export const MAX_CARD_IDS = 100;

/** Item ids in a query string, separated by commas. */
export const idList = () =>
  array(slug())
    .transform((_: unknown, written: unknown) =>
      String(written).split(',').filter(Boolean),
    )
    .max(MAX_CARD_IDS)
    .default([]);

export const cardsQuery = object({ ids: idList() });

export const suggestionsQuery = object({
  q: text(MAX_PHRASE_LENGTH).default(''),
  language: choice(LANGUAGES).default('en'),
});
