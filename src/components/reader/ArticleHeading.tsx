import type { ContentCard, ContentItem } from '@remanso/core/model/catalog';
import { memo, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useWords } from '../../hooks/useWords';
import { RADII, SPACE } from '../../theme';
import { Facts, type Fact } from '../catalog/Facts';
import { LanguageNote } from '../catalog/LanguageNote';
import { Poster } from '../catalog/Poster';
import { AppText } from '../common';

interface Props {
  card: ContentCard;
  item?: ContentItem;
}

export const ArticleHeading: FC<Props> = memo(({ card, item }) => {
  const { date } = useWords();
  const words = useCardWords();
  const facts: Fact[] = [
    ['account-outline', card.teacherName ?? ''],
    ['clock-outline', words.length(card)],
    [
      'calendar-blank-outline',
      date(card.publishedAt, { month: 'short', year: 'numeric' }),
    ],
  ];
  return (
    <View style={styles.heading}>
      <Poster
        url={card.posterUrl}
        sharperUrl={item?.heroUrl}
        style={styles.poster}
      />
      <AppText variant="eyebrow" tone="brand">
        {words.kind(card)}
      </AppText>
      <AppText role="heading" variant="headline">
        {words.title(card)}
      </AppText>
      <Facts facts={facts.filter(([, text]) => text)} />
      {item && <LanguageNote item={item} />}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { gap: SPACE.chips },
  poster: {
    // Without a width, Yoga subtracts the margin before applying aspectRatio.
    width: '100%',
    aspectRatio: 16 / 9,
    marginBottom: SPACE.cards,
    borderRadius: RADII.card,
  },
});
