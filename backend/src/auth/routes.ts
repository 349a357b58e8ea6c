import type { SignInMethods } from '@remanso/core/model/signIn';
import {
  codeRequestSchema,
  codeSignInSchema,
  refreshSchema,
  socialSignInSchema,
} from '@remanso/core/validation/signIn';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { signInWithCode } from './codes/codeSignIn';
import { emailCode } from './codes/emailCode';
import { endSignIn, renewSignIn } from './signIns';
import { issueNonce } from './social/nonces';
import { signInWithProvider } from './social/socialSignIn';

export const signInRoutes = (context: Context): Route[] => [
  route({
    method: 'get',
    path: '/auth/methods',
    access: 'public',
    handle: (): SignInMethods => ({
      sms: !!context.texter,
      providers: {
        apple: context.providers.apple?.client,
        google: context.providers.google?.client,
      },
    }),
  }),
  route({
    method: 'post',
    path: '/auth/email-code',
    access: 'public',
    body: codeRequestSchema,
    handle: ({ body, req }) => emailCode(context, 'sign-in', body, req.ip),
  }),
  route({
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: codeSignInSchema,
    handle: ({ body, req }) => signInWithCode(context, body, req.ip),
  }),
  route({
    method: 'post',
    path: '/auth/nonce',
    access: 'public',
    handle: async ({ req }) => ({ nonce: await issueNonce(context, req.ip) }),
  }),
  route({
    method: 'post',
    path: '/auth/social',
    access: 'public',
    body: socialSignInSchema,
    handle: ({ body }) => signInWithProvider(context, body),
  }),
  route({
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshSchema,
    handle: ({ body }) => renewSignIn(context, body.refreshToken),
  }),
  route({
    method: 'post',
    path: '/auth/sign-out',
    access: 'public',
    body: refreshSchema,
    handle: ({ body }) => endSignIn(context, body.refreshToken),
  }),
];
