import type {
  Publication,
  TeacherRecord,
} from '@remanso/core/validation/publishing';
import { teachers } from '../../catalog/tables';
import { upsertRows } from '../../db/bulk';
import type { Database } from '../../db/connect';
import { overlay } from '../records';
import { checkMedia, type MediaByKey } from './mediaFields';
import { planSection, type Plan } from './plan';
import { newcomers } from './teacherNames';

export const readTeacherRecords = (db: Database): Promise<TeacherRecord[]> => {
  const { id, name, bioEn, bioEs, photoKey } = teachers;
  return db
    .select({ id, name, bioEn, bioEs, photo: photoKey })
    .from(teachers)
    .orderBy(id);
};

export const planTeachers = (
  plan: Plan,
  publication: Publication,
  records: Map<string, TeacherRecord>,
  media: MediaByKey,
): Promise<TeacherRecord[]> =>
  planSection(plan, {
    section: 'teachers',
    changes: [
      ...(publication.teachers ?? []),
      ...newcomers(publication, records.values()),
    ],
    records,
    apply(change, stored, complain) {
      const teacher = overlay<TeacherRecord>(
        stored ?? {
          id: change.id,
          name: '',
          bioEn: '',
          bioEs: null,
          photo: null,
        },
        change,
      );
      if (!teacher.name) {
        complain('name', 'a teacher needs a name');
      }
      checkMedia(media, 'photo', teacher.photo, complain);
      return teacher;
    },
  });

export const writeTeachers = (
  tx: Database,
  records: TeacherRecord[],
): Promise<void> =>
  upsertRows(
    tx,
    teachers,
    records.map(({ photo, ...teacher }) => ({ ...teacher, photoKey: photo })),
  );
