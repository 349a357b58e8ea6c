import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@remanso/core/model/account';
import type { Language } from '@remanso/core/model/language';
import type { Entitlement } from '@remanso/core/model/membership';
import { AccountService } from '../../services/account/AccountService';

interface AccountState {
  current: Account | null;
  /** The language until Onboarding has saved one. */
  visitorLanguage: Language;
}

const initialState = (): AccountState => ({
  current: null,
  visitorLanguage: Intl.DateTimeFormat()
    .resolvedOptions()
    .locale.startsWith('es')
    ? 'es'
    : 'en',
});

const { account, changeProfile } = AccountService.endpoints;

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountReceived(state, { payload }: PayloadAction<Account | null>) {
      state.current = payload;
    },
    entitlementReceived({ current }, { payload }: PayloadAction<Entitlement>) {
      if (current) {
        current.entitlement = payload;
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(account.matchFulfilled, changeProfile.matchFulfilled),
      (state, { payload }) => {
        state.current = payload;
      },
    ),
  selectors: {
    selectAccount: state => state.current,
    selectLanguage: ({ current, visitorLanguage }) =>
      current?.user.onboarded ? current.user.language : visitorLanguage,
  },
});

export const { accountReceived, entitlementReceived } = accountSlice.actions;
export const { selectAccount, selectLanguage } = accountSlice.selectors;
