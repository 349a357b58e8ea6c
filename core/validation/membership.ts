import { object, type InferType } from 'yup';
import { LANGUAGES } from '../model/language';
import { choice, text } from './fields';

export const receiptSchema = object({
  store: text(20).required(),
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: text(20_000).required(),
});
export type Receipt = InferType<typeof receiptSchema>;

export const notificationSchema = object({
  signedPayload: text(90_000).required(),
});

export const journalQuerySchema = object({ language: choice(LANGUAGES) });
