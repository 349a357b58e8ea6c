import type { ContentCard } from '@remanso/core/model/catalog';
import type { CourseStanding } from '@remanso/core/rules/courses';
import isEqual from 'lodash/isEqual';
import {
  selectEnrollment,
  selectStanding,
} from '../../store/learning/selectors';
import { useAppSelector } from '../useStore';

export const useStanding = (
  course: ContentCard,
): CourseStanding & { enrolled: boolean } =>
  useAppSelector(
    state => ({
      ...selectStanding(state, course),
      enrolled: selectEnrollment(state, course.id) !== undefined,
    }),
    isEqual,
  );
