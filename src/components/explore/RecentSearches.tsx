import type { FC } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { recentReplaced, textChanged } from '../../store/explore/exploreSlice';
import { Chip, Section, Strip } from '../common';

export const RecentSearches: FC = () => {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const recent = useAppSelector(state => state.explore.recent);
  if (recent.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('explore.recent')}
      action={{
        label: t('explore.clear'),
        onPress: () => dispatch(recentReplaced([])),
      }}
    >
      <Strip>
        {recent.map(text => (
          <Chip
            key={text}
            icon="history"
            label={text}
            onPress={() => dispatch(textChanged(text))}
          />
        ))}
      </Strip>
    </Section>
  );
};
