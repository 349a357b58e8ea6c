import type { ContentItem } from '@remanso/core/model/catalog';
import { clockTime } from '@remanso/core/rules/playback';
import { useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { useAvoidedIn } from '../../hooks/catalog/useAvoided';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { usePlay } from '../../hooks/catalog/usePlay';
import { useVocabulary } from '../../hooks/catalog/useVocabulary';
import { useIsTextOversized } from '../../hooks/useLayout';
import { useWords } from '../../hooks/useWords';
import {
  AppText,
  Button,
  Card,
  Icon,
  ListRow,
  Row,
  Section,
  type ListRowProps,
} from '../common';

const FOLDED_LENGTH = 10;

interface Props {
  item: ContentItem;
}

/** The class pose by pose. Where the poses have times, a tap plays from there. */
export const PoseList: FC<Props> = ({ item }) => {
  const { t } = useWords();
  const { terms, nameOf } = useVocabulary();
  const avoided = useAvoidedIn(item);
  const play = usePlay();
  const isTextOversized = useIsTextOversized();
  const [whole, setWhole] = useState(false);
  const cues: { poseId: string; startSec?: number }[] =
    item.timelines[useCardWords().servedIn(item)] ??
    item.poses.map(poseId => ({ poseId }));
  const shown = whole ? cues : cues.slice(0, FOLDED_LENGTH);

  const timed = (poseId: string, startSec: number): Partial<ListRowProps> => ({
    'aria-label': t('catalog.playFrom', {
      pose: nameOf(poseId),
      time: clockTime(startSec),
    }),
    accessibilityHint: avoided.includes(poseId)
      ? t('catalog.holdsAvoided')
      : undefined,
    leading: (
      <AppText variant="label" tone="brand" style={styles.time}>
        {clockTime(startSec)}
      </AppText>
    ),
    onPress: () => play(item, startSec),
  });

  if (cues.length === 0) {
    return null;
  }
  return (
    <Section title={t('catalog.poses')}>
      <Card rows>
        {shown.map(({ poseId, startSec }) => (
          <ListRow
            key={startSec ?? poseId}
            title={nameOf(poseId)}
            line={terms[poseId]?.sanskrit ?? undefined}
            trailing={
              <Row>
                {avoided.includes(poseId) && (
                  <Icon name="hand-back-right" size={18} tone="error" />
                )}
                {startSec !== undefined && !isTextOversized && (
                  <Icon name="play-circle-outline" tone="muted" />
                )}
              </Row>
            }
            {...(startSec !== undefined && timed(poseId, startSec))}
          />
        ))}
        {shown.length < cues.length && (
          <Button
            kind="plain"
            label={t('catalog.allPoses', { count: cues.length })}
            onPress={() => setWhole(true)}
          />
        )}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  time: { minWidth: 46, fontVariant: ['tabular-nums'] },
});
