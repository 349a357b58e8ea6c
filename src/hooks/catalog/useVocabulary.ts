import type { Term } from '@remanso/core/model/vocabulary';
import { selectTerms } from '../../store/catalog/selectors';
import { useAppSelector } from '../useStore';
import { useWords } from '../useWords';

interface Vocabulary {
  terms: Record<string, Term>;
  /** Empty until the vocabulary has loaded. */
  nameOf(id: string): string;
}

export const useVocabulary = (): Vocabulary => {
  const terms = useAppSelector(selectTerms);
  const { pick } = useWords();
  return { terms, nameOf: id => (terms[id] ? pick(terms[id].name) : '') };
};
