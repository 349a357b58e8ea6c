import type { ContentCard } from '@remanso/core/model/catalog';
import { isLocked } from '@remanso/core/rules/access';
import type { FC } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsMember } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { themedStyles } from '../../theme';
import { Icon } from '../common';
import { Poster } from './Poster';

interface Props {
  card: ContentCard;
  style: StyleProp<ViewStyle>;
}

export const CardPoster: FC<Props> = ({ card, style }) => {
  const styles = useStyles();
  const { t } = useWords();
  const locked = isLocked(card, useIsMember());
  return (
    <Poster url={card.posterUrl} style={style}>
      {locked && (
        <View role="img" aria-label={t('catalog.locked')} style={styles.mark}>
          <Icon name="lock" size={14} tone="onArt" />
        </View>
      )}
    </Poster>
  );
};

const useStyles = themedStyles(colors => ({
  mark: {
    position: 'absolute',
    top: 6,
    left: 6,
    padding: 5,
    borderRadius: 12,
    backgroundColor: colors.scrim,
  },
}));
