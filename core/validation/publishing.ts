import { array, boolean, number, object, type InferType } from 'yup';
import {
  BENEFITS,
  CEU_CATEGORIES,
  CONTENT_LEVELS,
  CONTENT_TYPES,
} from '../model/catalog';
import { TERM_KINDS } from '../model/vocabulary';
import { choice, instant, setOf, slug, text } from './fields';

// In each change, a field that is absent stays as it is, and null clears it.

const name = () =>
  text(120).matches(/[\p{L}\p{N}]/u, '${path} must hold a name');
const mediaKey = () => text(300).nullable();

/** Terms, each by its id or any of its names. */
const tags = () => array(name().required()).max(200);

const timeline = () =>
  array(
    object({
      pose: name().required(),
      startSec: number().integer().min(0).required(),
    }).required(),
  ).max(500);

export const itemChangeSchema = object({
  id: slug(),
  type: choice(CONTENT_TYPES),
  titleEn: text(200),
  titleEs: text(200).nullable(),
  descriptionEn: text(5000),
  descriptionEs: text(5000).nullable(),
  /** An id or a name. A new name creates the teacher. */
  teacher: name().nullable(),
  styles: tags(),
  benefits: setOf(choice(BENEFITS).required(), BENEFITS.length),
  poses: tags(),
  level: choice(CONTENT_LEVELS),
  poster: mediaKey(),
  mediaEn: mediaKey(),
  mediaEs: mediaKey(),
  captionsEn: mediaKey(),
  captionsEs: mediaKey(),
  bodyEn: text(200_000).nullable(),
  bodyEs: text(200_000).nullable(),
  lessons: array(slug()).max(400),
  ceuHours: number().min(0).max(999),
  certificate: boolean(),
  isFree: boolean(),
  publishedAt: instant(),
  timelineEn: timeline(),
  timelineEs: timeline(),
  props: tags(),
  topics: tags(),
  ceuCategory: choice(CEU_CATEGORIES),
  withdrawn: boolean(),
});
export type ItemChange = InferType<typeof itemChangeSchema>;
export type ItemRecord = Required<ItemChange>;

export const teacherChangeSchema = object({
  id: slug(),
  name: name(),
  bioEn: text(5000),
  bioEs: text(5000).nullable(),
  photo: mediaKey(),
});
export type TeacherChange = InferType<typeof teacherChangeSchema>;
export type TeacherRecord = Required<TeacherChange>;

export const termChangeSchema = object({
  id: slug(),
  kind: choice(TERM_KINDS),
  nameEn: name(),
  nameEs: name().nullable(),
  sanskrit: name().nullable(),
  aliases: setOf(name().required(), 50),
  families: tags(),
  exclusive: boolean(),
});
export type TermChange = InferType<typeof termChangeSchema>;
export type TermRecord = Required<TermChange>;

/** Changes that are published together or not at all. */
export interface Publication {
  terms?: TermChange[];
  teachers?: TeacherChange[];
  items?: ItemChange[];
}
