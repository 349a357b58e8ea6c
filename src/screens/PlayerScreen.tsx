import type { SleepTimer } from '@remanso/core/model/playback';
import { useEffect, useState, type FC } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { CardLoader } from '../components/player/CardLoader';
import { ItemPlayer } from '../components/player/ItemPlayer';
import { useFullScreen } from '../hooks/player/useFullScreen';
import { useQueue } from '../hooks/player/useQueue';
import { useDevice } from '../hooks/useDevice';
import { useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/screens';
import { createSharedAudioPlayer } from '../services/player/sharedAudioPlayer';
import { selectCard } from '../store/catalog/cardsSlice';
import { ColorsContext } from '../theme';
import { PLAYER_COLORS, PLAYER_GRADIENT } from '../theme/player';

/** Owns the state that persists across the items of Play all. */
export const PlayerScreen: FC<ScreenProps<'Player'>> = ({
  navigation,
  route: { params },
}) => {
  const { Gradient } = useDevice();
  const card = useAppSelector(state => selectCard(state, params.id));
  const queue = useQueue(params);
  const fullScreen = useFullScreen();
  const [audioPlayer] = useState(createSharedAudioPlayer);
  const [initialSleepTimer, setInitialSleepTimer] = useState<SleepTimer | null>(
    null,
  );
  useEffect(() => audioPlayer.release, [audioPlayer]);

  const handleChangeItem = (
    id: string,
    sleepTimer: SleepTimer | null,
  ): void => {
    setInitialSleepTimer(sleepTimer);
    navigation.setParams({ id, startSec: 0 });
  };

  return (
    <ColorsContext value={PLAYER_COLORS}>
      <Gradient colors={PLAYER_GRADIENT} style={styles.screen}>
        <StatusBar barStyle="light-content" />
        {card ? (
          <ItemPlayer
            key={card.id}
            card={card}
            startSec={params.startSec}
            courseId={params.courseId}
            queue={queue}
            audioPlayer={audioPlayer}
            fullScreen={fullScreen}
            initialSleepTimer={initialSleepTimer}
            onChangeItem={handleChangeItem}
          />
        ) : (
          <CardLoader id={params.id} />
        )}
      </Gradient>
    </ColorsContext>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1 } });
