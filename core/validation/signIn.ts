import { object, string, type InferType, type StringSchema } from 'yup';
import { LANGUAGES } from '../model/language';
import { CODE_CHANNELS, CODE_LENGTH, PROVIDERS } from '../model/signIn';
import { choice, text } from './fields';

// Copying from a contact card or a mail brings these along.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Text as it is typed or pasted, full-width characters included. */
const pasted = (tidy: (value: string) => string): StringSchema<string> =>
  string()
    .transform((value: unknown) =>
      typeof value === 'string'
        ? tidy(value.normalize('NFKC').replace(INVISIBLE, '').trim())
        : value,
    )
    .required();

export const emailAddress = (): StringSchema<string> =>
  pasted(value =>
    value
      .toLowerCase()
      .replace(/[.,;]$/, '')
      .replace(/^[^<]*<([^<]*)>$/, '$1')
      .replace(/^mailto:/, ''),
  )
    .max(254)
    .email()
    .matches(/\.[a-z][a-z\d-]+$/, '${path} must end in a domain such as .com');

const code = (): StringSchema<string> =>
  pasted(value => value.replace(/\D/g, '')).length(
    CODE_LENGTH,
    '${path} must be ${length} digits',
  );

const phoneNumber = (): StringSchema<string> =>
  pasted(value =>
    value.replace(/\(0\)|[\s()./\u2010-\u2015-]/g, '').replace(/^00/, '+'),
  ).matches(
    /^\+[1-9]\d{7,14}$/,
    '${path} must be a number with its country code, such as +34 612 345 678',
  );

const token = (): StringSchema => text(8000);

export const emailSchema = object({ email: emailAddress() });
export const codeSchema = object({ code: code() });
export const phoneNumberSchema = object({ phone: phoneNumber() });
export const refreshSchema = object({ refreshToken: token().required() });
export const tokensSchema = refreshSchema.shape({
  accessToken: token().required(),
});

export const codeRequestSchema = emailSchema.shape({
  language: choice(LANGUAGES),
  channel: choice(CODE_CHANNELS),
});
export type CodeRequest = InferType<typeof codeRequestSchema>;

export const codeSignInSchema = emailSchema.concat(codeSchema).shape({
  language: choice(LANGUAGES),
  ticket: token(),
});
export type CodeSignIn = InferType<typeof codeSignInSchema>;

export const socialSignInSchema = object({
  provider: choice(PROVIDERS).required(),
  idToken: token().required(),
  nonce: token().required(),
  /** Apple's, to trade for the token that a deletion revokes. */
  authorizationCode: token(),
  displayName: text(500),
  language: choice(LANGUAGES),
});
export type SocialSignIn = InferType<typeof socialSignInSchema>;

export const phoneProofSchema = phoneNumberSchema.concat(codeSchema);
export type PhoneProof = InferType<typeof phoneProofSchema>;

export const DELETION_WORD = 'DELETE';

export const deletionSchema = object({
  word: choice<string>([DELETION_WORD]).trim().required(),
});
