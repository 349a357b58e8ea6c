import { useStartSearch } from '../explore/useStartSearch';
import { useWords } from '../useWords';

interface Action {
  label: string;
  onPress: () => void;
}

/** An `EmptyNotice` action that opens Explore filtered to courses and challenges. */
export const useFindCourseAction = (): Action => {
  const { t } = useWords();
  const startSearch = useStartSearch();
  return {
    label: t('learning.certificate.find'),
    onPress: () => startSearch({ type: ['course', 'challenge'] }),
  };
};
