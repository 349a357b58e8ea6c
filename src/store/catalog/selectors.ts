import { createSelector } from '@reduxjs/toolkit';
import type { Term } from '@remanso/core/model/vocabulary';
import { posesAmong } from '@remanso/core/rules/avoidance';
import { CatalogService } from '../../services/catalog/CatalogService';
import { selectAccount } from '../account/accountSlice';
import type { RootState } from '../types';

const selectVocabulary = CatalogService.endpoints.vocabulary.select();
const NO_TERMS = {};

export const selectTerms = (state: RootState): Record<string, Term> =>
  selectVocabulary(state).data ?? NO_TERMS;

export const selectAvoidedPoses = createSelector(
  [(state: RootState) => selectAccount(state)?.user.avoided, selectTerms],
  (avoided, terms) => posesAmong(avoided ?? [], Object.values(terms)),
);

/** The `without` parameter of a search, if the member hides classes with avoided poses. */
export const selectHiddenPoses = (state: RootState): string[] | undefined => {
  const user = selectAccount(state)?.user;
  return user?.hideAvoided && user.avoided.length > 0
    ? user.avoided
    : undefined;
};
