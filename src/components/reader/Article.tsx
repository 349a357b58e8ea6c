import type { ContentCard } from '@remanso/core/model/catalog';
import type { FC } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import type { LoadingItem } from '../../hooks/catalog/useItem';
import { useReadingProgress } from '../../hooks/learning/useReadingProgress';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { SaveButton } from '../catalog/SaveButton';
import { Page, ProgressBar, TopBar, Waiting } from '../common';
import { ArticleBody } from './ArticleBody';
import { ArticleFooter } from './ArticleFooter';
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
        tabIndex={0}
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
        <ArticleFooter articleId={card.id} courseId={courseId} />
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
