import type { ContentItem } from '@remanso/core/model/catalog';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { FC } from 'react';
import { useVocabulary } from '../../hooks/catalog/useVocabulary';
import { useWords } from '../../hooks/useWords';
import { Row, Tag } from '../common';

interface Props {
  item: ContentItem;
}

export const ItemTags: FC<Props> = ({ item }) => {
  const { t } = useWords();
  const { terms, nameOf } = useVocabulary();
  const labels = compact([
    ...item.benefits.map(benefit => t(`catalog.benefits.${benefit}`)),
    ...[...item.styles, ...item.topics].map(nameOf),
  ]);
  if (labels.length === 0) {
    return null;
  }
  return (
    <Row wrap gap={6}>
      {item.styles.some(id => terms[id]?.exclusive) && (
        <Tag icon="star-four-points" label={t('catalog.exclusive')} />
      )}
      {uniq(labels).map(label => (
        <Tag key={label} label={label} />
      ))}
    </Row>
  );
};
