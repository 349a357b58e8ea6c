import type { FC } from 'react';
import { shallowEqual } from 'react-redux';
import { usePracticePull } from '../../hooks/practice/usePracticePull';
import { useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { selectSavedIds } from '../../store/practice/selectors';
import { CardList } from '../catalog/CardList';
import { ListedRow } from './ListedRow';
import { NothingYet } from './NothingYet';

export const SavedList: FC = () => {
  const { t } = useWords();
  const pull = usePracticePull();
  const ids = useAppSelector(selectSavedIds, shallowEqual);
  return (
    <CardList
      data={ids}
      keyExtractor={id => id}
      renderItem={({ index }) => <ListedRow ids={ids} index={index} />}
      ListEmptyComponent={
        <NothingYet
          pull={pull}
          icon="bookmark-outline"
          title={t('practice.saved.empty')}
          line={t('practice.saved.emptyLine')}
        />
      }
    />
  );
};
