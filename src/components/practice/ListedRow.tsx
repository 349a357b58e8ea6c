import compact from 'lodash/compact';
import type { ComponentProps, FC } from 'react';
import { useCards } from '../../hooks/catalog/useCards';
import { useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { selectIsOnline } from '../../store/connection/selectors';
import { ContentRow } from '../catalog/ContentRow';
import { Note, Skeleton } from '../common';

const BATCH_SIZE = 25;

interface Props extends Omit<ComponentProps<typeof ContentRow>, 'card'> {
  ids: string[];
  index: number;
}

/** Renders the card of `ids[index]`. Rows in the same batch share one request. */
export const ListedRow: FC<Props> = ({ ids, index, ...row }) => {
  const { t } = useWords();
  const isOnline = useAppSelector(selectIsOnline);
  const offset = index % BATCH_SIZE;
  const batchStart = index - offset;
  const card = useCards(ids.slice(batchStart, batchStart + BATCH_SIZE))[offset];

  if (card) {
    return <ContentRow card={card} {...row} />;
  }
  return isOnline ? (
    <Skeleton height={row.compact ? 80 : undefined} />
  ) : (
    <Note
      icon="wifi-off"
      text={compact([row.line, t('practice.notOnPhone')]).join('\n')}
    />
  );
};
