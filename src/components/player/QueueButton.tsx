import type { ContentCard } from '@remanso/core/model/catalog';
import { useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import type { Queue } from '../../hooks/player/useQueue';
import { useWords } from '../../hooks/useWords';
import { Poster } from '../catalog/Poster';
import { Card, Icon, IconButton, ListRow, Sheet } from '../common';

interface Props {
  queue: Queue;
  onChoose: (card: ContentCard) => void;
}

export const QueueButton: FC<Props> = ({ queue, onChoose }) => {
  const { t } = useWords();
  const words = useCardWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="playlist-music"
        size={26}
        label={t('player.queue.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={queue.name ?? t('player.queue.title')}
        onClose={() => setOpen(false)}
      >
        <Card rows>
          {queue.cards.map((card, index) => {
            const current = index === queue.index;
            return (
              <ListRow
                key={card.id}
                title={words.title(card)}
                line={
                  current
                    ? t('player.queue.nowPlaying')
                    : `${words.kind(card)} · ${words.length(card)}`
                }
                leading={<Poster url={card.posterUrl} style={styles.poster} />}
                trailing={
                  current ? (
                    <Icon name="equalizer" tone="brand" />
                  ) : (
                    <Icon name="play" tone="muted" />
                  )
                }
                onPress={() => (current ? setOpen(false) : onChoose(card))}
              />
            );
          })}
        </Card>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  poster: { width: 64, height: 44, borderRadius: 8 },
});
