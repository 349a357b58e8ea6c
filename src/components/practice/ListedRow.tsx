import type { ComponentProps, FC } from 'react';
import { useCards } from '../../hooks/catalog/useCards';
import { useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { selectIsOnline } from '../../store/connection/selectors';
import { ContentRow } from '../catalog/ContentRow';
import { Note, Skeleton } from '../common';

const CARDS_A_REQUEST = 25;

interface Props extends Omit<ComponentProps<typeof ContentRow>, 'card'> {
  ids: string[];
  index: number;
}

/** A row of a long list of ids. Neighbours ask for the same cards, and so share one request. */
export const ListedRow: FC<Props> = ({ ids, index, ...row }) => {
  const { t } = useWords();
  const online = useAppSelector(selectIsOnline);
  const place = index % CARDS_A_REQUEST;
  const first = index - place;
  const card = useCards(ids.slice(first, first + CARDS_A_REQUEST))[place];

  if (card) {
    return <ContentRow card={card} {...row} />;
  }
  return online ? (
    <Skeleton height={row.compact ? 80 : undefined} />
  ) : (
    <Note icon="wifi-off" text={t('practice.notOnPhone')} />
  );
};
