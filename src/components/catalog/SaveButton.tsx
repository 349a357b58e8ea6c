import type { ContentCard } from '@remanso/core/model/catalog';
import type { FC } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { toggleSaved } from '../../store/practice/actions';
import { selectIsSaved } from '../../store/practice/selectors';
import { IconButton } from '../common';

interface Props {
  card: ContentCard;
  raised?: boolean;
}

export const SaveButton: FC<Props> = ({ card, raised }) => {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const saved = useAppSelector(state => selectIsSaved(state, card.id));
  const restingTone = raised ? 'ink' : 'muted';
  return (
    <IconButton
      raised={raised}
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      tone={saved ? 'brand' : restingTone}
      label={t(saved ? 'catalog.unsave' : 'catalog.save')}
      onPress={() => dispatch(toggleSaved(card))}
    />
  );
};
