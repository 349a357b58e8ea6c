import { object } from 'yup';
import { text } from './fields';

export const enrollmentSchema = object({ timeZone: text(64) });

export const serialSchema = object({ serial: text(100).default('') });

export const nameCorrectionSchema = object({ name: text(80).required() });
