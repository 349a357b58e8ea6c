import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioMetadata,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import once from 'lodash/once';
import type { MediaAdapter, PlaybackController } from './playbackController';

/**
 * One native player for every item and retry while the Player is open: Android
 * cannot start a new player's foreground service from the background.
 */
export interface SharedAudioPlayer {
  /** Plays `url` from the controller's position. Returns the unload function. */
  loadSource(
    controller: PlaybackController,
    url: string,
    metadata: AudioMetadata,
  ): () => void;
  release(): void;
}

const createAudioAdapter = (player: AudioPlayer): MediaAdapter => ({
  play: () => player.play(),
  pause: () => player.pause(),
  // The default seek tolerance on iOS is unlimited.
  seekTo: positionSec => player.seekTo(positionSec, 0, 0),
  setVolume(volume) {
    player.volume = volume;
  },
});

const dispatchStatus = (
  player: AudioPlayer,
  controller: PlaybackController,
  status: AudioStatus,
): void => {
  // `status.playing` is also false while a seek completes.
  const isPaused = !status.playing && player.paused;
  controller.dispatch({
    type: 'status',
    positionSec: status.currentTime,
    playing: !isPaused && !status.isBuffering && !status.didJustFinish,
    buffering: status.isBuffering,
  });
  if (status.didJustFinish) {
    controller.dispatch({ type: 'ended' });
  }
};

/**
 * Forwards statuses only between the initial seek and the first error, since
 * any other would overwrite the controller's position. Returns the disconnect function.
 */
const connectPlayer = (
  player: AudioPlayer,
  controller: PlaybackController,
): (() => void) => {
  let isConnected = true;
  let detachMedia: (() => void) | undefined;

  const startPlayback = once(async () => {
    // Unmounting a video resets the shared audio session on iOS.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    const adapter = createAudioAdapter(player);
    if (isConnected) {
      await adapter.seekTo(controller.getState().positionSec);
    }
    if (isConnected) {
      detachMedia = controller.attachMedia(adapter);
      if (!controller.getState().pauseRequested) {
        adapter.play();
      }
    }
  });

  const disconnect = once(() => {
    isConnected = false;
    subscription.remove();
    detachMedia?.();
    player.pause();
  });

  const handleError = (error: unknown): void => {
    if (isConnected) {
      disconnect();
      controller.dispatch({ type: 'failed', reason: String(error) });
    }
  };

  const subscription = player.addListener('playbackStatusUpdate', status => {
    if (status.error) {
      handleError(status.error);
    } else if (detachMedia) {
      dispatchStatus(player, controller, status);
    } else if (player.isLoaded) {
      startPlayback().catch(handleError);
    }
  });

  return disconnect;
};

export const createSharedAudioPlayer = (): SharedAudioPlayer => {
  let player: AudioPlayer | undefined;
  let disconnect: (() => void) | undefined;

  return {
    loadSource(controller, url, metadata) {
      // iOS suspends a locked app when its audio session ends between items.
      player ??= createAudioPlayer(null, { keepAudioSessionActive: true });
      disconnect = connectPlayer(player, controller);
      player.replace({ uri: url });
      player.volume = 1;
      player.setActiveForLockScreen(true, metadata, {
        showSeekBackward: true,
        showSeekForward: true,
      });
      return disconnect;
    },
    release() {
      disconnect?.();
      player?.remove();
      player?.release();
      player = undefined;
    },
  };
};
