import type { FC, RefObject } from 'react';
import type { VideoRef } from 'react-native-video';
import type { FullScreen } from '../../hooks/player/useFullScreen';
import { useDevice } from '../../hooks/useDevice';
import { useWords } from '../../hooks/useWords';
import { IconButton } from '../common';

interface Props {
  videoRef: RefObject<VideoRef | null>;
  fullScreen: FullScreen;
}

export const VideoButtons: FC<Props> = ({
  videoRef,
  fullScreen: { isEnabled, toggle },
}) => {
  const { t } = useWords();
  const { AirPlayButton } = useDevice();
  return (
    <>
      <AirPlayButton />
      <IconButton
        icon="picture-in-picture-bottom-right"
        label={t('player.pictureInPicture')}
        onPress={() => videoRef.current?.enterPictureInPicture()}
      />
      {toggle && (
        <IconButton
          icon={isEnabled ? 'fullscreen-exit' : 'fullscreen'}
          size={30}
          label={t(isEnabled ? 'player.leaveFullScreen' : 'player.fullScreen')}
          onPress={toggle}
        />
      )}
    </>
  );
};
