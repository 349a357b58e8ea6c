import type { SignedIn } from '@remanso/core/model/account';
import type { CodeSent, SignInMethods } from '@remanso/core/model/signIn';
import type {
  CodeRequest,
  CodeSignIn,
  SocialSignIn,
} from '@remanso/core/validation/signIn';
import { api } from '../api';
import type { Extra } from '../extra';

const SignInService = api.injectEndpoints({
  endpoints: build => ({
    signInMethods: build.query<SignInMethods, void>({
      query: () => '/auth/methods',
    }),
    emailCode: build.mutation<CodeSent, CodeRequest>({
      query: data => ({ method: 'POST', url: '/auth/email-code', data }),
    }),
    nonce: build.mutation<{ nonce: string }, void>({
      query: () => ({ method: 'POST', url: '/auth/nonce' }),
    }),
    signIn: build.mutation<unknown, CodeSignIn | SocialSignIn>({
      async queryFn(data, { extra }, _options, request) {
        const url = 'code' in data ? '/auth/verify' : '/auth/social';
        const reply = await request({ method: 'POST', url, data });
        if (!reply.error) {
          await (extra as Extra).enter(reply.data as SignedIn);
        }
        return reply;
      },
    }),
  }),
});

export const {
  useSignInMethodsQuery,
  useEmailCodeMutation,
  useNonceMutation,
  useSignInMutation,
} = SignInService;
