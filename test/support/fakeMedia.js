import { useEffect, useImperativeHandle, useState } from 'react';

/** What the stand-ins for the two native players have been given to play, oldest first. */
export const loadedMedia = [];

/** `tell` passes each change on to the app, as its library would. */
const loadMedia = (url, positionSec, tell) => {
  const media = {
    url,
    positionSec,
    playing: false,
    volume: 1,
    change(changes) {
      Object.assign(media, changes);
      tell(changes);
    },
  };
  loadedMedia.push(media);
  return media;
};

const createAudioPlayer = () => {
  const listeners = new Set();
  let media;
  const tell = ({ ended = false, error = null }) =>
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
      media = loadMedia(uri, 0, tell);
      tell({});
    },
    play: () => media.change({ playing: true }),
    pause: () => media.playing && media.change({ playing: false }),
    seekTo: async positionSec => media.change({ positionSec }),
    setActiveForLockScreen: (_active, lockScreen) =>
      Object.assign(media, { lockScreen }),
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

export const FakeVideo = ({ ref, source, paused, ...on }) => {
  const [media] = useState(() =>
    loadMedia(
      source.uri,
      source.startPosition / 1000,
      ({ positionSec, playing, ended, error }) => {
        if (positionSec !== undefined) {
          on.onProgress({ currentTime: positionSec });
        }
        if (playing !== undefined) {
          on.onPlaybackStateChanged({ isPlaying: playing });
          on.onBuffer({ isBuffering: false });
        }
        if (ended) {
          on.onEnd();
        }
        if (error) {
          on.onError({ error: { errorString: error } });
        }
      },
    ),
  );
  useImperativeHandle(ref, () => ({
    resume: () => media.change({ playing: true }),
    pause: () => media.playing && media.change({ playing: false }),
    seek: positionSec => media.change({ positionSec }),
    setVolume: volume => Object.assign(media, { volume }),
  }));
  useEffect(() => media.change({ playing: !paused }), [media, paused]);
  return null;
};
