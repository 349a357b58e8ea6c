import type { ContentCard } from '@remanso/core/model/catalog';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme';
import { Poster } from '../catalog/Poster';

const MAX_POSTER_COUNT = 3;
const GAP = 3;

interface Props {
  /** An undefined card is drawn as a blank tile. */
  cards: (ContentCard | undefined)[];
}

export const PosterMosaic: FC<Props> = ({ cards }) => {
  const [mainUrl = null, ...sideUrls] = cards
    .filter(card => !card?.withdrawn)
    .slice(0, MAX_POSTER_COUNT)
    .map(card => card?.posterUrl ?? null);
  return (
    <View style={styles.mosaic}>
      <Poster url={mainUrl} style={styles.mainPoster} />
      {sideUrls.length > 0 && (
        <View style={styles.sideColumn}>
          {sideUrls.map((url, index) => (
            <Poster key={index} url={url} style={styles.sidePoster} />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  mosaic: {
    aspectRatio: 2.1,
    flexDirection: 'row',
    gap: GAP,
    overflow: 'hidden',
    borderRadius: RADII.tile,
  },
  mainPoster: { flex: 2 },
  sideColumn: { flex: 1, gap: GAP },
  sidePoster: { flex: 1 },
});
