import { object } from 'yup';
import { LANGUAGES } from '../model/language';
import { choice } from './fields';

export const streamQuery = object({ language: choice(LANGUAGES) });
