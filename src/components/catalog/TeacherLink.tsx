import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { useTeachersQuery } from '../../services/catalog/CatalogService';
import { Card, ListRow } from '../common';
import { Portrait } from './Portrait';

interface Props {
  id: string;
  name: string;
}

export const TeacherLink: FC<Props> = ({ id, name }) => {
  const { t } = useWords();
  const navigation = useNavigation();
  const teacher = useTeachersQuery().data?.[id];
  return (
    <Card rows>
      <ListRow
        role="link"
        leading={<Portrait url={teacher?.photoUrl} size={44} />}
        title={name}
        line={t('catalog.aboutTeacher')}
        onPress={() => navigation.navigate(SCREENS.teacher, { id })}
      />
    </Card>
  );
};
