import type { ContentCard } from '@remanso/core/model/catalog';
import { isLocked } from '@remanso/core/rules/access';
import { isComplete } from '@remanso/core/rules/playback';
import type { FC } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAvoidedIn } from '../../hooks/catalog/useAvoided';
import { useIsMember } from '../../hooks/useAccount';
import { useSelectorInFocus } from '../../hooks/practice/useSelectorInFocus';
import { useWords } from '../../hooks/useWords';
import { selectProgress } from '../../store/practice/selectors';
import { themedStyles } from '../../theme';
import { Icon, Row, type IconName } from '../common';
import { Poster } from './Poster';

const Mark: FC<{ icon: IconName; label: string }> = ({ icon, label }) => (
  <View role="img" aria-label={label} style={useStyles().mark}>
    <Icon name={icon} size={14} tone="onArt" />
  </View>
);

interface Props {
  card: ContentCard;
  /** A series' progress. Any other item shows its own. */
  percent?: number;
  style: StyleProp<ViewStyle>;
}

/** A poster with what this account should know at a glance. */
export const CardPoster: FC<Props> = ({ card, percent, style }) => {
  const styles = useStyles();
  const { t } = useWords();
  const locked = isLocked(card, useIsMember());
  const avoided = useAvoidedIn(card);
  const progress = useSelectorInFocus(state => selectProgress(state, card.id));
  const reached = percent ?? progress?.percent ?? 0;

  return (
    <Poster url={card.posterUrl} style={style}>
      <Row wrap gap={4} style={styles.marks}>
        {locked && <Mark icon="lock" label={t('catalog.locked')} />}
        {!!progress?.completedAt && (
          <Mark
            icon="check-bold"
            label={t(
              card.format === 'text' ? 'catalog.read' : 'catalog.practised',
            )}
          />
        )}
        {avoided.length > 0 && (
          <Mark icon="hand-back-right" label={t('catalog.holdsAvoided')} />
        )}
      </Row>
      {reached > 0 && !isComplete(reached) && (
        <View style={styles.track}>
          <View style={[styles.reached, { width: `${reached}%` }]} />
        </View>
      )}
    </Poster>
  );
};

const useStyles = themedStyles(colors => ({
  marks: { margin: 6 },
  mark: { padding: 5, borderRadius: 12, backgroundColor: colors.scrim },
  track: { marginTop: 'auto', backgroundColor: colors.scrim },
  reached: { height: 4, backgroundColor: colors.highlight },
}));
