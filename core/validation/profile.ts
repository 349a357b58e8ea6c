import { boolean, object, type InferType } from 'yup';
import { BENEFITS, LEVELS } from '../model/catalog';
import { LANGUAGES } from '../model/language';
import { choice, setOf, slug, text } from './fields';

export const MAX_DISPLAY_NAME_LENGTH = 80;

export const profileSchema = object({
  displayName: text(MAX_DISPLAY_NAME_LENGTH).required(),
  language: choice(LANGUAGES).required(),
  interests: setOf(choice(BENEFITS).required(), BENEFITS.length).required(),
  level: choice(LEVELS).required(),
});
export type Profile = InferType<typeof profileSchema>;

export const profileChangeSchema = profileSchema.partial().shape({
  displayName: text(MAX_DISPLAY_NAME_LENGTH).min(1),
  avoided: setOf(slug(), 100),
  hideAvoided: boolean(),
});
export type ProfileChange = InferType<typeof profileChangeSchema>;
