import type { ContentCard } from '@remanso/core/model/catalog';
import type { FC } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import type { LoadingItem } from '../../hooks/catalog/useItem';
import { useReadingProgress } from '../../hooks/learning/useReadingProgress';
import { useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { selectProgress } from '../../store/practice/selectors';
import { SPACE } from '../../theme';
import { SaveButton } from '../catalog/SaveButton';
import { Note, Page, ProgressBar, TopBar, Waiting } from '../common';
import { NextLessonButton } from '../courses/NextLessonButton';
import { ArticleBody } from './ArticleBody';
import { ArticleHeading } from './ArticleHeading';

interface Props extends LoadingItem {
  card: ContentCard;
  courseId?: string;
}

export const Article: FC<Props> = ({
  card,
  item,
  error,
  refetch,
  courseId,
}) => {
  const { t } = useWords();
  const words = useCardWords();
  const { percent, scrollViewProps, setBodyBottom } = useReadingProgress(card);
  const isRead = useAppSelector(
    state => !!selectProgress(state, card.id)?.completedAt,
  );
  const preferredLanguage = words.servedIn(card);
  // An item cached before the membership started has no Spanish body.
  const language = item?.bodyHtml?.[preferredLanguage]
    ? preferredLanguage
    : 'en';
  const bodyHtml = item?.bodyHtml?.[language];

  return (
    <Page
      fixed
      header={
        <TopBar>
          <SaveButton card={card} />
        </TopBar>
      }
    >
      <ProgressBar
        thin
        percent={percent}
        label={t('learning.reader.progress')}
      />
      <ScrollView
        // Android's overscroll stretch crashes on a very tall WebView.
        overScrollMode="never"
        contentContainerStyle={styles.content}
        {...scrollViewProps}
      >
        <ArticleHeading card={card} item={item} />
        {bodyHtml ? (
          <ArticleBody
            title={words.title(card)}
            bodyHtml={bodyHtml}
            language={language}
            onBottomChange={setBodyBottom}
          />
        ) : (
          <Waiting error={error} onRetry={refetch} />
        )}
        {isRead && (
          <Note icon="check-circle" text={t('learning.reader.read')} />
        )}
        {isRead && courseId && (
          <NextLessonButton courseId={courseId} lessonId={card.id} />
        )}
      </ScrollView>
    </Page>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: SPACE.gutter,
    padding: SPACE.gutter,
  },
});
