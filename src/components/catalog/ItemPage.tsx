import type { ContentCard, ContentItem } from '@remanso/core/model/catalog';
import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useItem } from '../../hooks/catalog/useItem';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { AppText, ErrorNotice, Page, Skeleton, TopBar } from '../common';
import { Facts } from './Facts';
import { HeroPage } from './HeroPage';
import { LEVEL_ICONS } from './icons';
import { ItemTags } from './ItemTags';
import { LanguageNote } from './LanguageNote';
import { Poster } from './Poster';
import { TeacherLink } from './TeacherLink';

interface Props {
  id: string;
  /** Drawn under the title as soon as the card is known. */
  renderActions: (card: ContentCard) => ReactNode;
  /** Drawn last, once the whole item has loaded. */
  renderMore?: (item: ContentItem) => ReactNode;
}

/** The page of a class, a course or a locked article. */
export const ItemPage: FC<Props> = ({ id, renderActions, renderMore }) => {
  const { t } = useWords();
  const words = useCardWords();
  const { card, item, error, refetch } = useItem(id);
  const placeholder = error ? (
    <ErrorNotice error={error} onRetry={refetch} />
  ) : (
    <Skeleton rows={3} />
  );

  if (!card) {
    return <Page header={<TopBar />}>{placeholder}</Page>;
  }

  const eyebrow = new Set([t(`catalog.types.${card.type}`), words.kind(card)]);
  return (
    <HeroPage
      title={words.title(card)}
      hero={
        <Poster
          url={card.posterUrl}
          sharperUrl={item?.heroUrl}
          style={styles.hero}
        />
      }
    >
      <View style={styles.heading}>
        <AppText variant="eyebrow" tone="brand">
          {[...eyebrow].join(' · ')}
        </AppText>
        <AppText role="heading" variant="headline">
          {words.title(card)}
        </AppText>
        <Facts
          facts={[
            ['clock-outline', words.length(card)],
            [LEVEL_ICONS[card.level], t(`catalog.levels.${card.level}`)],
            [
              'web',
              card.languages
                .map(language => t(`catalog.languages.${language}`))
                .join(', '),
            ],
          ]}
        />
        {item && <LanguageNote item={item} />}
      </View>
      {renderActions(card)}
      {item ? (
        <>
          {!!item.description.en && (
            <AppText>{words.text(item.description)}</AppText>
          )}
          <ItemTags item={item} />
          {item.teacherId && item.teacherName && (
            <TeacherLink id={item.teacherId} name={item.teacherName} />
          )}
          {renderMore?.(item)}
        </>
      ) : (
        placeholder
      )}
    </HeroPage>
  );
};

const styles = StyleSheet.create({
  hero: { aspectRatio: 3 / 2 },
  heading: { gap: SPACE.chips },
});
