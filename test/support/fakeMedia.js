import { useEffect, useImperativeHandle, useState } from 'react';

/** Every source loaded into the fake video and audio players, oldest first. */
export const loadedMedia = [];

/** `emitEvents` reports each update to the app the way the real library does. */
const loadMedia = (url, positionSec, emitEvents) => {
  const media = {
    url,
    positionSec,
    playing: false,
    volume: 1,
    update(changes) {
      Object.assign(media, changes);
      emitEvents(changes);
    },
  };
  loadedMedia.push(media);
  return media;
};

const createAudioPlayer = () => {
  const listeners = new Set();
  let media;
  const emitStatus = ({ ended = false, error = null }) =>
    listeners.forEach(listener =>
      listener({
        currentTime: media.positionSec,
        playing: media.playing,
        isBuffering: false,
        didJustFinish: ended,
        error,
      }),
    );
  return {
    isLoaded: true,
    get paused() {
      return !media.playing;
    },
    set volume(volume) {
      media.volume = volume;
    },
    replace({ uri }) {
      media = loadMedia(uri, 0, emitStatus);
      emitStatus({});
    },
    play: () => media.update({ playing: true }),
    pause: () => media.playing && media.update({ playing: false }),
    seekTo: async positionSec => media.update({ positionSec }),
    setActiveForLockScreen: (_active, lockScreenMetadata) =>
      Object.assign(media, { lockScreenMetadata }),
    addListener(_name, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    remove() {},
    release() {},
  };
};

export const fakeExpoAudio = {
  createAudioPlayer,
  setAudioModeAsync: async () => {},
};

export const FakeVideo = ({ ref, source, paused, ...handlers }) => {
  const emitEvents = ({ loaded, positionSec, playing, ended, error }) => {
    if (loaded) {
      handlers.onLoad();
    }
    if (positionSec !== undefined) {
      handlers.onProgress({ currentTime: positionSec });
    }
    if (playing !== undefined) {
      handlers.onPlaybackStateChanged({ isPlaying: playing });
      handlers.onBuffer({ isBuffering: false });
    }
    if (ended) {
      handlers.onEnd();
    }
    if (error) {
      handlers.onError({ error: { errorString: error } });
    }
  };
  const [media] = useState(() =>
    loadMedia(source.uri, source.startPosition / 1000, emitEvents),
  );
  useImperativeHandle(ref, () => ({
    resume: () => media.update({ playing: true }),
    pause: () => media.playing && media.update({ playing: false }),
    seek: positionSec => media.update({ positionSec }),
    setVolume: volume => Object.assign(media, { volume }),
  }));
  useEffect(
    () => media.update({ loaded: true, playing: !paused }),
    [media, paused],
  );
  return null;
};
