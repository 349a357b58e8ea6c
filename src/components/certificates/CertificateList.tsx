import { useNavigation } from '@react-navigation/native';
import type { Certificate } from '@remanso/core/model/learning';
import { printedDay } from '@remanso/core/rules/printedDay';
import compact from 'lodash/compact';
import type { FC } from 'react';
import { useFindCourseAction } from '../../hooks/learning/useFindCourseAction';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { useCertificatesQuery } from '../../services/learning/LearningService';
import { CardList } from '../catalog/CardList';
import { Card, EmptyNotice, ListRow, Waiting } from '../common';

const CertificateRow: FC<Certificate> = ({
  id,
  courseTitle,
  completedOn,
  ceuHours,
}) => {
  const { t, pick, language } = useWords();
  const navigation = useNavigation();
  const details = compact([
    printedDay(completedOn, language),
    ceuHours > 0 && t('learning.ceuHours', { count: ceuHours }),
  ]);
  return (
    <Card rows>
      <ListRow
        icon="certificate-outline"
        title={pick(courseTitle)}
        line={details.join(' · ')}
        onPress={() => navigation.navigate(SCREENS.certificate, { id })}
      />
    </Card>
  );
};

/** A scrolling list: render it in a `<Page fixed>`. */
export const CertificateList: FC = () => {
  const { t } = useWords();
  const findCourseAction = useFindCourseAction();
  const { data, error, refetch } = useCertificatesQuery();
  return (
    <CardList
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CertificateRow {...item} />}
      ListEmptyComponent={
        data ? (
          <EmptyNotice
            icon="certificate-outline"
            title={t('learning.certificate.emptyTitle')}
            line={t('learning.certificate.emptyLine')}
            action={findCourseAction}
          />
        ) : (
          <Waiting error={error} onRetry={refetch} />
        )
      }
    />
  );
};
