import type { ContentItem } from '@remanso/core/model/catalog';
import { CEU_CATEGORY_NAMES } from '@remanso/core/model/teaching';
import type { FC } from 'react';
import { useStanding } from '../../hooks/learning/useStanding';
import { useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { selectEnrollment } from '../../store/learning/selectors';
import { Card, ListRow } from '../common';

interface Props {
  course: ContentItem;
}

export const CourseRewards: FC<Props> = ({ course }) => {
  const { t, pick } = useWords();
  const { certificateEnabled, ceuHours, ceuCategory } = course;
  const { finished } = useStanding(course);
  const status = useAppSelector(
    state => selectEnrollment(state, course.id)?.status ?? 'unenrolled',
  );
  if (!certificateEnabled && ceuHours === 0) {
    return null;
  }
  return (
    <Card rows>
      {certificateEnabled && (
        <ListRow
          icon="certificate-outline"
          title={t('learning.certificateIncluded')}
          line={t(`learning.certificateLine.${finished ? status : 'ahead'}`)}
        />
      )}
      {ceuHours > 0 && (
        <ListRow
          icon="school-outline"
          title={t('learning.ceuHours', { count: ceuHours })}
          line={t('learning.ceuLine', {
            category: pick(CEU_CATEGORY_NAMES[ceuCategory]),
          })}
        />
      )}
    </Card>
  );
};
