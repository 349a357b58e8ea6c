import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portrait } from '../components/catalog/Portrait';
import { ResultList } from '../components/catalog/ResultList';
import { AppText, EmptyNotice, Page, TopBar } from '../components/common';
import { useHiddenPoses } from '../hooks/catalog/useAvoided';
import { useWords } from '../hooks/useWords';
import type { ScreenProps } from '../navigation/screens';
import { useTeachersQuery } from '../services/catalog/CatalogService';
import { SPACE } from '../theme';

export const TeacherScreen: FC<ScreenProps<'Teacher'>> = ({ route }) => {
  const { t, pick } = useWords();
  const teacher = useTeachersQuery().data?.[route.params.id];
  const without = useHiddenPoses();

  return (
    <Page fixed header={<TopBar />}>
      <ResultList
        query={{ teacher: [route.params.id], without }}
        header={
          teacher && (
            <View style={styles.about}>
              <Portrait url={teacher.photoUrl} size={120} />
              <AppText role="heading" variant="headline" centered>
                {teacher.name}
              </AppText>
              {!!teacher.bio.en && (
                <AppText tone="muted" centered>
                  {pick(teacher.bio)}
                </AppText>
              )}
              <AppText role="heading" variant="section" style={styles.count}>
                {t('catalog.classes', { count: teacher.classCount })}
              </AppText>
            </View>
          )
        }
        empty={<EmptyNotice icon="yoga" title={t('explore.noMatches')} />}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: SPACE.cards, paddingBottom: SPACE.cards },
  count: { alignSelf: 'flex-start', marginTop: SPACE.cards },
});
