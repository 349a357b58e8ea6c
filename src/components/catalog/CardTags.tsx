import type { ContentCard } from '@remanso/core/model/catalog';
import compact from 'lodash/compact';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useAvoidedIn } from '../../hooks/catalog/useAvoided';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useVocabulary } from '../../hooks/catalog/useVocabulary';
import { useIsMember } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { Row, Tag } from '../common';

interface Props {
  card: ContentCard;
}

/** One line of tags: something to know before choosing, or else level and benefit. */
export const CardTags: FC<Props> = ({ card }) => {
  const { t, language } = useWords();
  const { terms } = useVocabulary();
  const member = useIsMember();
  const served = useCardWords().servedIn(card);
  const holdsAvoided = useAvoidedIn(card).length > 0;

  const [notice] = compact([
    holdsAvoided && t('catalog.holdsAvoided'),
    !card.languages.includes(language) && t(`catalog.onlyIn.${served}`),
    card.styles.some(id => terms[id]?.exclusive) && t('catalog.exclusive'),
  ]);
  const traits = compact([
    card.isFree && !member && t('catalog.free'),
    card.level !== 'all' && t(`catalog.levels.${card.level}`),
    ...card.benefits.map(benefit => t(`catalog.benefits.${benefit}`)),
  ]);

  return (
    <Row wrap gap={4} style={styles.tags}>
      {(notice ? [notice] : traits.slice(0, 2)).map((label, place) => (
        <Tag key={place} label={label} danger={holdsAvoided} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tags: { marginTop: 6 },
});
