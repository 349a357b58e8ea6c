import type { ContentCard } from '@remanso/core/model/catalog';
import { CatalogService } from '../../services/catalog/CatalogService';
import { removeFromContinue } from '../../store/practice/actions';
import { useAppDispatch } from '../useStore';
import { useToast } from '../useToast';
import { useOpenLesson } from './useOpenLesson';

/** Opens an item at its start, or a course at its first lesson's. Finished lessons stay finished. */
export const useStartOver = (): ((card: ContentCard) => Promise<void>) => {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const open = useOpenLesson();

  const restart = (lesson: ContentCard, courseId?: string): void => {
    dispatch(removeFromContinue(lesson.id));
    open(lesson, courseId);
  };

  return async card => {
    if (card.format !== 'series') {
      return restart(card);
    }
    const { data: course, error } = await dispatch(
      CatalogService.endpoints.item.initiate(card.id, { subscribe: false }),
    );
    return course ? restart(course.lessons[0]!, card.id) : toast.fail(error);
  };
};
