import { randomUUID } from 'node:crypto';
import { clientOf } from './client.js';
import { codeSentTo } from './codes.js';

export const createEmailAddress = (domain = 'remanso.test') =>
  `${randomUUID()}@${domain}`;

export const getErrorCode = response => response.body.error?.code;

/** Returns a well-formed code that differs from `code`. */
export const createWrongCode = code =>
  code === '000000' ? '000001' : '000000';

/** Requests a sign-in code for `email` and reads it from the SMTP inbox. */
export const requestCode = async (client, email) => {
  await client.post('/auth/email-code', { email });
  return codeSentTo(client, email);
};

/** Returns the body of `POST /auth/verify`, merged with an authorized client. */
export const signInWithEmail = async ({ nobody, url }, email) => {
  const code = await requestCode(nobody, email);
  const { body } = await nobody.post('/auth/verify', { email, code });
  return { ...body, ...clientOf(url, body.accessToken) };
};

export const confirmPhoneNumber = async (member, phone) => {
  await member.post('/me/phone-code', { phone });
  const code = await codeSentTo(member, phone);
  return member.put('/me/phone', { phone, code });
};

/** Builds a valid body for `POST /auth/social`. `claims` override the ID token's defaults. */
export const createSocialRequest = async (client, provider, claims) => {
  const { nonce } = (await client.post('/auth/nonce')).body;
  const { body } = await client.post('/dev/identity/id-token', {
    provider,
    claims: {
      nonce,
      sub: randomUUID(),
      email: createEmailAddress('gmail.com'),
      email_verified: true,
      ...claims,
    },
  });
  return { provider, nonce, idToken: body.idToken };
};
