import type { Reason } from '@remanso/core/model/discovery';
import { lightFormat } from 'date-fns/lightFormat';
import type { FC } from 'react';
import { useHiddenPoses } from '../../hooks/catalog/useAvoided';
import { useVocabulary } from '../../hooks/catalog/useVocabulary';
import { useStartSearch } from '../../hooks/explore/useStartSearch';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { useFirstPageQuery } from '../../services/catalog/CatalogService';
import {
  useDailyMantraQuery,
  useForYouQuery,
} from '../../services/discovery/DiscoveryService';
import { SPACE } from '../../theme';
import { ContentRow } from '../catalog/ContentRow';
import { ContentTile } from '../catalog/ContentTile';
import { ErrorNotice, Section, Skeleton, Strip } from '../common';

const SHELF_LENGTH = 10;

export const FreshShelf: FC = () => {
  const { t } = useWords();
  const startSearch = useStartSearch();
  const { data, error, refetch } = useFirstPageQuery({
    fresh: true,
    without: useHiddenPoses(),
  });
  if (!data) {
    return error ? (
      <ErrorNotice error={error} onRetry={refetch} />
    ) : (
      <Skeleton height={260} />
    );
  }
  if (data.total === 0) {
    return null;
  }
  return (
    <Section
      title={t('home.fresh')}
      action={{
        label: t('common.seeAll'),
        onPress: () => startSearch({ fresh: true }),
      }}
    >
      <Strip gap={SPACE.cards}>
        {data.items.slice(0, SHELF_LENGTH).map(card => (
          <ContentTile key={card.id} card={card} />
        ))}
      </Strip>
    </Section>
  );
};

export const MantraShelf: FC = () => {
  const { t } = useWords();
  const card = useDailyMantraQuery(lightFormat(useNow(), 'yyyy-MM-dd')).data
    ?.card;
  if (!card) {
    return null;
  }
  return (
    <Section title={t('home.mantra')}>
      <ContentRow card={card} />
    </Section>
  );
};

export const ForYouShelf: FC = () => {
  const { t } = useWords();
  const { nameOf } = useVocabulary();
  const picks = useForYouQuery(useNow().getHours()).data?.items;

  const explain = (reason: Reason): string => {
    switch (reason.kind) {
      case 'time':
        return t(`home.reasons.${reason.time}`);
      case 'interest':
        return t('home.reasons.interest', {
          name: t(`catalog.benefits.${reason.benefit}`),
        });
      case 'teacher':
        return t('home.reasons.teacher', { name: reason.teacherName });
      case 'style':
        return t('home.reasons.style', { name: nameOf(reason.style) });
      case 'level':
        return t('home.reasons.level');
    }
  };

  if (!picks?.length) {
    return null;
  }
  return (
    <Section title={t('home.forYou')}>
      <Strip gap={SPACE.cards}>
        {picks.map(({ card, reason }) => (
          <ContentTile key={card.id} card={card} reason={explain(reason)} />
        ))}
      </Strip>
    </Section>
  );
};
