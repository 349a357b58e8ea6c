import { createContext, use } from 'react';
import type { Words } from '../i18n/createWords';

export const WordsContext = createContext<Words | null>(null);

export const useWords = (): Words => use(WordsContext)!;
