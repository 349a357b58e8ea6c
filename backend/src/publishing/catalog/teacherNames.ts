import type {
  Publication,
  TeacherChange,
  TeacherRecord,
} from '@remanso/core/validation/publishing';
import { compact, kebabCase, map, uniq } from 'lodash-es';
import { plainName } from '../lookup';

/** Gives the id of the teacher who has this id or name. */
export const teacherFinder = (
  known: TeacherChange[],
): ((idOrName: string) => string | undefined) => {
  const ids = new Set(map(known, 'id'));
  const names = new Map(
    known.flatMap(({ id, name }) => (name ? [[plainName(name), id]] : [])),
  );
  return given => (ids.has(given) ? given : names.get(plainName(given)));
};

const freeId = (name: string, known: TeacherChange[]): string => {
  const stem =
    kebabCase(kebabCase(name).replace(/[^a-z\d]/g, ' ')).slice(0, 90) ||
    'teacher';
  const taken = new Set(map(known, 'id'));
  let id = stem;
  for (let count = 2; taken.has(id); count++) {
    id = `${stem}-${count}`;
  }
  return id;
};

/** The teachers whom items name for the first time. */
export const newcomers = (
  { items, teachers: changes = [] }: Publication,
  stored: Iterable<TeacherRecord>,
): TeacherChange[] => {
  const known = [...stored, ...changes];
  const find = teacherFinder(known);
  const added = new Map<string, TeacherChange>();
  for (const name of compact(uniq(map(items, 'teacher')))) {
    if (!find(name) && !added.has(plainName(name))) {
      const teacher = { id: freeId(name, known), name };
      added.set(plainName(name), teacher);
      known.push(teacher);
    }
  }
  return [...added.values()];
};
