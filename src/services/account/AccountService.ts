import type { Account } from '@remanso/core/model/account';
import type { CodeSent } from '@remanso/core/model/signIn';
import type { ProfileChange } from '@remanso/core/validation/profile';
import type { PhoneProof } from '@remanso/core/validation/signIn';
import { api } from '../api';
import type { Extra } from '../extra';

export const AccountService = api.injectEndpoints({
  endpoints: build => ({
    account: build.query<Account, void>({ query: () => '/me' }),
    changeProfile: build.mutation<Account, ProfileChange>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
    }),
    textCode: build.mutation<CodeSent, { phone: string }>({
      query: data => ({ method: 'POST', url: '/me/phone-code', data }),
    }),
    confirmPhone: build.mutation<Account, PhoneProof>({
      query: data => ({ method: 'PUT', url: '/me/phone', data }),
    }),
    removePhone: build.mutation<Account, void>({
      query: () => ({ method: 'DELETE', url: '/me/phone' }),
    }),
    deleteAccount: build.mutation<unknown, void>({
      async queryFn(_arg, { extra }, _options, request) {
        const reply = await request({ method: 'DELETE', url: '/me' });
        if (!reply.error) {
          await (extra as Extra).leave('deleted');
        }
        return reply;
      },
    }),
  }),
});

export const {
  useAccountQuery,
  useChangeProfileMutation,
  useTextCodeMutation,
  useConfirmPhoneMutation,
  useRemovePhoneMutation,
  useDeleteAccountMutation,
} = AccountService;
