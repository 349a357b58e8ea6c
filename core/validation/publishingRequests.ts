import { array, boolean, number, object, type InferType } from 'yup';
import { PLANS } from '../model/membership';
import { MEDIA_KINDS, MEDIA_USES } from '../model/publishing';
import { choice, slug, text, uuid } from './fields';
import { emailAddress } from './signIn';

export const MAX_ITEMS = 100_000;
export const MAX_PUBLICATION_MB = 250;

/** Its entries are checked one by one, so that each fault has a place. */
export const publicationRequestSchema = object({
  terms: array().max(2000),
  teachers: array().max(2000),
  items: array().max(MAX_ITEMS),
  dryRun: boolean(),
  /** For a dry run: files that are yet to be uploaded. */
  media: array(
    object({
      key: text(300).required(),
      kind: choice(MEDIA_KINDS).required(),
      durationSec: number().integer().min(0).required(),
    }).required(),
  ).default([]),
});
export type PublicationRequest = InferType<typeof publicationRequestSchema>;

export const itemPageSchema = object({ after: slug().optional() });

export const changeLogPageSchema = object({
  before: number()
    .integer()
    .min(1)
    .max(2 ** 31 - 1),
});

export const mediaKeysSchema = object({
  keys: array(text(300).required()).max(1000).required(),
});

const fileName = () =>
  text(255)
    .required()
    .matches(/^(?!\.\.?$)[^/\\]+$/, '${path} must be a plain file name');

export const uploadedFileSchema = object({
  id: uuid(),
  path: array(fileName()).max(5).required(),
});

export const finishedUploadSchema = object({
  use: choice(MEDIA_USES).required(),
});

export const grantSchema = object({
  email: emailAddress(),
  /** Duration from the time of the request. 0 ends an existing grant. */
  days: number().integer().min(0).max(3660).required(),
  plan: choice(PLANS).default('annual'),
});
