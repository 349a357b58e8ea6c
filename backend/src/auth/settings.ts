import { object } from 'yup';

export const signInSettings = object({});
