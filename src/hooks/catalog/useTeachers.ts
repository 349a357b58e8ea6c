import type { Teacher } from '@remanso/core/model/catalog';
import { useTeachersQuery } from '../../services/catalog/CatalogService';

/** Returns the teachers by id. A refetch re-renders the caller only if they changed. */
export const useTeachers = (): Record<string, Teacher> | undefined =>
  useTeachersQuery(undefined, { selectFromResult: ({ data }) => ({ data }) })
    .data;
