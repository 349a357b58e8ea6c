import type { Term } from '@remanso/core/model/vocabulary';
import { useMemo } from 'react';
import { CatalogService } from '../../services/catalog/CatalogService';
import { useAppSelector } from '../useStore';
import { useWords } from '../useWords';

interface Vocabulary {
  terms: Record<string, Term>;
  /** Empty until the vocabulary has loaded. */
  nameOf(id: string): string;
}

const selectAnswer = CatalogService.endpoints.vocabulary.select();

export const useVocabulary = (): Vocabulary => {
  const loaded = useAppSelector(state => selectAnswer(state).data);
  const { pick } = useWords();
  return useMemo(() => {
    const terms = loaded ?? {};
    return { terms, nameOf: id => (terms[id] ? pick(terms[id].name) : '') };
  }, [loaded, pick]);
};
