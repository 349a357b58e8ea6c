import type { ContentCard } from '@remanso/core/model/catalog';
import { useState, type FC } from 'react';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { usePlay } from '../../hooks/catalog/usePlay';
import { useContinueLearning } from '../../hooks/learning/useContinueLearning';
import { useStartOver } from '../../hooks/learning/useStartOver';
import { useContinuePracticing } from '../../hooks/practice/useContinue';
import { useAppDispatch } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { removeFromContinue } from '../../store/practice/actions';
import { SPACE } from '../../theme';
import { ContentTile } from '../catalog/ContentTile';
import { Card, IconButton, ListRow, Section, Sheet, Strip } from '../common';

interface Props {
  title: string;
  entries: { card: ContentCard; percent?: number }[];
  onStartOver: (card: ContentCard) => void;
  onRemove: (card: ContentCard) => void;
}

const ContinueRow: FC<Props> = ({ title, entries, onStartOver, onRemove }) => {
  const { t } = useWords();
  const words = useCardWords();
  const [menu, setMenu] = useState<{ card: ContentCard; open: boolean }>();

  const closeThen = (card: ContentCard, act?: Props['onRemove']): void => {
    setMenu({ card, open: false });
    act?.(card);
  };

  return (
    <>
      {entries.length > 0 && (
        <Section title={title}>
          <Strip gap={SPACE.cards}>
            {entries.map(({ card, percent }) => (
              <ContentTile
                key={card.id}
                card={card}
                percent={percent}
                action={
                  <IconButton
                    icon="dots-vertical"
                    tone="muted"
                    label={t('home.options', { title: words.title(card) })}
                    onPress={() => setMenu({ card, open: true })}
                  />
                }
              />
            ))}
          </Strip>
        </Section>
      )}
      {menu && (
        <Sheet
          open={menu.open}
          title={words.title(menu.card)}
          onClose={() => closeThen(menu.card)}
        >
          <Card rows>
            <ListRow
              icon="restart"
              title={t('catalog.startOver')}
              trailing={false}
              onPress={() => closeThen(menu.card, onStartOver)}
            />
            <ListRow
              icon="close"
              title={t('common.remove')}
              trailing={false}
              onPress={() => closeThen(menu.card, onRemove)}
            />
          </Card>
        </Sheet>
      )}
    </>
  );
};

export const ContinuePracticingRow: FC = () => {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const play = usePlay();
  return (
    <ContinueRow
      title={t('home.practicing')}
      entries={useContinuePracticing().map(card => ({ card }))}
      onStartOver={card => play(card, 0)}
      onRemove={card => dispatch(removeFromContinue(card.id))}
    />
  );
};

export const ContinueLearningRow: FC = () => {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const entries = useContinueLearning();
  const restartItem = useStartOver();
  return (
    <ContinueRow
      title={t('home.learning')}
      entries={entries}
      onStartOver={restartItem}
      onRemove={card => dispatch(removeFromContinue(card.id))}
    />
  );
};
