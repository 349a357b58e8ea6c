import compact from 'lodash/compact';
import type { ComponentProps, FC } from 'react';
import { useCards } from '../../hooks/catalog/useCards';
import { useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { selectCard } from '../../store/catalog/cardsSlice';
import { selectIsOnline } from '../../store/connection/selectors';
import { ContentRow } from '../catalog/ContentRow';
import { Note, Skeleton } from '../common';

const BATCH_SIZE = 25;

interface Props extends Omit<ComponentProps<typeof ContentRow>, 'card'> {
  ids: string[];
  index: number;
}

/** Fetches the missing cards of its batch. Placeholders in the same batch share one request. */
const RowPlaceholder: FC<Props> = ({ ids, index, ...row }) => {
  const { t } = useWords();
  const isOnline = useAppSelector(selectIsOnline);
  const batchStart = index - (index % BATCH_SIZE);
  useCards(ids.slice(batchStart, batchStart + BATCH_SIZE));

  return isOnline ? (
    <Skeleton height={row.compact ? 80 : undefined} />
  ) : (
    <Note
      icon="wifi-off"
      text={compact([row.line, t('practice.notOnPhone')]).join('\n')}
    />
  );
};

/** Renders the card of `ids[index]`. */
export const ListedRow: FC<Props> = ({ ids, index, ...row }) => {
  const card = useAppSelector(state => selectCard(state, ids[index]!));
  return card ? (
    <ContentRow card={card} {...row} />
  ) : (
    <RowPlaceholder ids={ids} index={index} {...row} />
  );
};
