import {
  createSlice,
  isAnyOf,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Account } from '@remanso/core/model/account';
import type { Language } from '@remanso/core/model/language';
import type { Entitlement } from '@remanso/core/model/membership';
import isEqual from 'lodash/isEqual';
import { AccountService } from '../../services/account/AccountService';
import type { SignOutReason } from '../../services/extra';

interface AccountState {
  current: Account | null;
  /** Chosen on this phone, and in force until Onboarding has saved one. */
  chosenLanguage?: Language;
  systemLanguage: Language;
  signOutReason?: SignOutReason;
}

const initialState = (): AccountState => ({
  current: null,
  systemLanguage: Intl.DateTimeFormat()
    .resolvedOptions()
    .locale.startsWith('es')
    ? 'es'
    : 'en',
});

const { account, changeProfile, confirmPhone, removePhone } =
  AccountService.endpoints;

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountReceived(state, { payload }: PayloadAction<Account | null>) {
      state.current = payload;
    },
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.chosenLanguage = payload;
    },
    signedOut(state, { payload }: PayloadAction<SignOutReason | undefined>) {
      state.signOutReason = payload;
    },
    entitlementReceived({ current }, { payload }: PayloadAction<Entitlement>) {
      if (current) {
        current.entitlement = payload;
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(
        account.matchFulfilled,
        changeProfile.matchFulfilled,
        confirmPhone.matchFulfilled,
        removePhone.matchFulfilled,
      ),
      (state, { payload }) => {
        // A new reference would re-render every card.
        if (!isEqual(original(state)!.current, payload)) {
          state.current = payload;
        }
      },
    ),
  selectors: {
    selectAccount: state => state.current,
    selectSignOutReason: state => state.signOutReason,
    selectLanguage: ({ current, chosenLanguage, systemLanguage }) =>
      current?.user.onboarded
        ? current.user.language
        : (chosenLanguage ?? current?.user.language ?? systemLanguage),
  },
});

export const {
  accountReceived,
  entitlementReceived,
  languageChosen,
  signedOut,
} = accountSlice.actions;
export const { selectAccount, selectLanguage, selectSignOutReason } =
  accountSlice.selectors;
