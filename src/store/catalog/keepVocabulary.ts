import { CatalogService } from '../../services/catalog/CatalogService';
import type { Effect } from '../types';

/** Every card names its style, so one subscription serves them all. */
export const keepVocabulary: Effect = store =>
  store.dispatch(CatalogService.endpoints.vocabulary.initiate()).unsubscribe;
