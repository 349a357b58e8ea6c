import type { ContentCard } from '@remanso/core/model/catalog';
import { isLocked } from '@remanso/core/rules/access';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAvoidedIn } from '../../hooks/catalog/useAvoided';
import { usePlay } from '../../hooks/catalog/usePlay';
import { useTimeLeft } from '../../hooks/catalog/useTimeLeft';
import { useVocabulary } from '../../hooks/catalog/useVocabulary';
import { usePrefetchStream } from '../../hooks/player/usePrefetchStream';
import { useIsMember } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { Button, Note } from '../common';
import { AddToPlaylistButton } from '../library/AddToPlaylistButton';
import { ActionRow } from './ActionRow';
import { SaveButton } from './SaveButton';

interface Props {
  card: ContentCard;
}

export const ClassActions: FC<Props> = ({ card }) => {
  const { t } = useWords();
  const { nameOf } = useVocabulary();
  const locked = isLocked(card, useIsMember());
  const left = useTimeLeft(card);
  const avoided = useAvoidedIn(card);
  const play = usePlay();
  usePrefetchStream(card);

  return (
    <View style={styles.actions}>
      <ActionRow
        primary={
          <Button
            icon={locked ? 'lock' : 'play'}
            label={
              left ? `${t('catalog.resume')} · ${left}` : t('catalog.play')
            }
            onPress={() => play(card)}
          />
        }
      >
        <SaveButton raised card={card} />
        <AddToPlaylistButton contentId={card.id} />
      </ActionRow>
      {!!left && !locked && (
        <Button
          kind="plain"
          icon="restart"
          label={t('catalog.startOver')}
          onPress={() => play(card, 0)}
        />
      )}
      {locked && <Note icon="lock-outline" text={t('catalog.lockedNote')} />}
      {avoided.length > 0 && (
        <Note
          icon="hand-back-right-outline"
          text={t('catalog.avoidedNote', {
            poses: avoided.map(nameOf).join(', '),
          })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { gap: SPACE.cards },
});
