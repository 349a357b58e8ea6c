import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useTeachers } from '../../hooks/catalog/useTeachers';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { Portrait } from '../catalog/Portrait';
import { AppText, Section, Strip, Touchable } from '../common';

export const TeacherStrip: FC = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const teachers = Object.values(useTeachers() ?? {}).filter(
    teacher => teacher.classCount > 0,
  );
  if (teachers.length === 0) {
    return null;
  }
  return (
    <Section title={t('explore.byTeacher')}>
      <Strip gap={4}>
        {teachers.map(({ id, name, photoUrl }) => (
          <Touchable
            key={id}
            role="link"
            style={styles.teacher}
            onPress={() => navigation.navigate(SCREENS.teacher, { id })}
          >
            <Portrait url={photoUrl} size={80} />
            <AppText variant="tag" centered maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
          </Touchable>
        ))}
      </Strip>
    </Section>
  );
};

const styles = StyleSheet.create({
  teacher: { width: 96, alignItems: 'center', gap: 8 },
});
