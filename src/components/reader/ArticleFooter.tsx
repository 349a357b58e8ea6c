import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { selectProgress } from '../../store/practice/selectors';
import { SPACE } from '../../theme';
import { Note } from '../common';
import { NextLessonButton } from '../courses/NextLessonButton';

interface Props {
  articleId: string;
  courseId?: string;
}

export const ArticleFooter: FC<Props> = ({ articleId, courseId }) => {
  const { t } = useWords();
  const isRead = useAppSelector(state =>
    Boolean(selectProgress(state, articleId)?.completedAt),
  );
  return (
    <View style={styles.footer}>
      {isRead && <Note icon="check-circle" text={t('learning.reader.read')} />}
      {isRead && courseId && (
        <NextLessonButton courseId={courseId} lessonId={articleId} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // `minHeight` reserves space, so that the children mount inside the viewport.
  footer: { minHeight: 108, gap: SPACE.cards },
});
