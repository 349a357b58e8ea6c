import type { ContentCard } from '@remanso/core/model/catalog';
import type { Stream } from '@remanso/core/model/playback';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { LanguageNote } from '../catalog/LanguageNote';
import { AppText } from '../common';

interface Props {
  card: ContentCard;
  stream?: Stream;
}

export const ItemHeading: FC<Props> = ({ card, stream }) => {
  const words = useCardWords();
  return (
    <View style={styles.heading}>
      {/* The title is smaller when the pose guide is the main text. */}
      <AppText
        role="heading"
        variant={stream?.timeline.length ? 'section' : 'figure'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {words.title(card)}
      </AppText>
      <AppText tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {[words.kind(card), card.teacherName].filter(Boolean).join(' · ')}
      </AppText>
      {stream && (
        <LanguageNote
          item={{
            ...card,
            captionLanguages: stream.captions.map(track => track.language),
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ heading: { gap: 2 } });
