import { useIsFocused } from '@react-navigation/native';
import type { ContentCard } from '@remanso/core/model/catalog';
import type { PlaybackState } from '@remanso/core/model/playback';
import { minutesOf, sessionThresholdSec } from '@remanso/core/rules/playback';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useScreenShape } from '../../hooks/player/useScreenShape';
import { useWords } from '../../hooks/useWords';
import { AppText, Button, IconDisc, Sheet } from '../common';
import { NextLessonButton } from '../courses/NextLessonButton';
import { WeekCard } from '../goals/WeekCard';

interface Props {
  card: ContentCard;
  playback: PlaybackState;
  courseId?: string;
  onDone: () => void;
}

export const CompletionSheet: FC<Props> = ({
  card,
  playback: { secondsPlayed, durationSec },
  courseId,
  onDone,
}) => {
  const { t } = useWords();
  const { isLandscape } = useScreenShape();
  const isFocused = useIsFocused();
  const title = useCardWords().title(card);
  const hasSession = secondsPlayed >= sessionThresholdSec(durationSec);
  const minutes = hasSession ? minutesOf(secondsPlayed) : 0;

  return (
    <Sheet
      open={isFocused}
      title={t('player.completion.title')}
      footer={
        <>
          {courseId && (
            <NextLessonButton courseId={courseId} lessonId={card.id} />
          )}
          <Button
            kind={courseId ? 'plain' : 'main'}
            label={t('common.done')}
            onPress={onDone}
          />
        </>
      }
      onClose={onDone}
    >
      <View style={styles.summary}>
        {!isLandscape && (
          <>
            <IconDisc name="check-bold" size={72} />
            <AppText variant="headline" tone="brand" centered>
              {t('player.completion.headline')}
            </AppText>
          </>
        )}
        <AppText tone="muted" centered>
          {hasSession
            ? t('player.completion.practiced', { count: minutes, title })
            : title}
        </AppText>
      </View>
      <WeekCard gainedMinutes={minutes} />
    </Sheet>
  );
};

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: 6 } });
