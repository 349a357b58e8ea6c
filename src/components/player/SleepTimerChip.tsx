import {
  SLEEP_TIMER_OPTIONS,
  type SleepTimerOption,
} from '@remanso/core/model/playback';
import { getSleepTimerRemainingSec } from '@remanso/core/rules/sleepTimer';
import { useState, type FC } from 'react';
import { usePlaybackState } from '../../hooks/player/usePlaybackState';
import { useWords } from '../../hooks/useWords';
import type { PlaybackController } from '../../services/player/playbackController';
import { AppText, Chip, Row, Sheet } from '../common';

interface Props {
  controller: PlaybackController;
}

export const SleepTimerChip: FC<Props> = ({ controller }) => {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const timer = usePlaybackState(controller, state => state.sleepTimer);
  const remainingMinutes = usePlaybackState(controller, state =>
    Math.ceil(getSleepTimerRemainingSec(state) / 60),
  );
  const title = t('player.sleep.title');

  const getLabel = (option: SleepTimerOption | null): string =>
    typeof option === 'number'
      ? t('common.minutes', { count: option })
      : t(option ? 'player.sleep.end' : 'player.off');

  const handleSelect = (option: SleepTimerOption | null): void => {
    controller.dispatch({ type: 'sleepTimerSet', option });
    setOpen(false);
  };

  return (
    <>
      <Chip
        icon="moon-waning-crescent"
        label={
          timer ? t('player.sleep.stopsIn', { count: remainingMinutes }) : title
        }
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <AppText tone="muted">{t('player.sleep.description')}</AppText>
        <Row wrap>
          {[...SLEEP_TIMER_OPTIONS, null].map(option => (
            <Chip
              key={String(option)}
              label={getLabel(option)}
              selected={option === (timer?.option ?? null)}
              onPress={() => handleSelect(option)}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
};
