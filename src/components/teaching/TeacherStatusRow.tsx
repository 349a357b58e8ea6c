import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTeacherStatus } from '../../hooks/teaching/useTeacherStatus';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { ListRow } from '../common';

export const TeacherStatusRow: FC = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const { status } = useTeacherStatus();
  return (
    <ListRow
      icon="school-outline"
      title={t('teaching.status.title')}
      line={t(`teaching.status.${status}`)}
      onPress={() => navigation.navigate(SCREENS.teacherRequest)}
    />
  );
};
