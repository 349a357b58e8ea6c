import { useEnrollMutation } from '../../services/learning/LearningService';
import { useDevice } from '../useDevice';
import { useToast } from '../useToast';

interface EnrollAction {
  isEnrolling: boolean;
  /** Never rejects: an error is shown in a toast. */
  enrollInCourse(): Promise<void>;
}

export const useEnroll = (courseId: string): EnrollAction => {
  const { clock } = useDevice();
  const toast = useToast();
  const [createEnrollment, { isLoading }] = useEnrollMutation();

  const enrollInCourse = async (): Promise<void> => {
    const timeZone = clock.timeZone();
    const { error } = await createEnrollment({ courseId, timeZone });
    if (error) {
      toast.fail(error);
    }
  };

  return { isEnrolling: isLoading, enrollInCourse };
};
