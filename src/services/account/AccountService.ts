import type { Account } from '@remanso/core/model/account';
import type { ProfileChange } from '@remanso/core/validation/profile';
import { api } from '../api';

export const AccountService = api.injectEndpoints({
  endpoints: build => ({
    account: build.query<Account, void>({ query: () => '/me' }),
    changeProfile: build.mutation<Account, ProfileChange>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
    }),
  }),
});

export const { useAccountQuery, useChangeProfileMutation } = AccountService;
