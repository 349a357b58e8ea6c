import { useEffect, useEffectEvent, useState } from 'react';
import { errorCode } from '../../services/http/RequestError';
import type { PlaybackController } from '../../services/player/playbackController';
import {
  StreamService,
  type SignedStream,
} from '../../services/player/StreamService';
import { useDevice } from '../useDevice';
import { useAppStore } from '../useStore';
import { useWords } from '../useWords';
import { useMediaRetry } from './useMediaRetry';

export type StreamError = 'offline' | 'locked' | 'not_found' | 'unplayable';

interface StreamState {
  /** Kept during a reload, so that its captions and timeline stay on screen. */
  stream?: SignedStream;
  /** True when `stream.url` should be loaded in a player. */
  isReady: boolean;
  error?: StreamError;
}

const { select, initiate } = StreamService.endpoints.stream;

/** A prefetched URL is used only if it outlasts the recording by this much. */
const MIN_EXPIRY_MARGIN_SEC = 10 * 60;

/** Loads the signed stream of item `id`, and a new one for each retry. */
export const useStream = (
  id: string,
  controller: PlaybackController,
): StreamState & { retryPlayback(): void } => {
  const store = useAppStore();
  const { clock } = useDevice();
  const queryArgs = { id, language: useWords().language };
  const [state, setState] = useState((): StreamState => {
    const { data } = select(queryArgs)(store.getState());
    const isReady =
      data !== undefined &&
      data.expiresAtMs - clock.now() >
        (data.durationSec + MIN_EXPIRY_MARGIN_SEC) * 1000;
    return { isReady, stream: isReady ? data : undefined };
  });

  const requestStream = async () => {
    // The subscription stops a concurrent tag invalidation from discarding the result.
    const query = store.dispatch(initiate(queryArgs, { forceRefetch: true }));
    const result = await query;
    query.unsubscribe();
    return result;
  };

  const stopWithError = (error: StreamError): void => {
    controller.pause();
    setState({ isReady: false, error });
  };

  const loadStream = async (): Promise<void> => {
    setState(({ stream }) => ({ stream, isReady: false }));
    controller.dispatch({ type: 'loading' });
    const { data, error } = await requestStream();
    const code = errorCode(error);
    if (code === 'locked' || code === 'not_found' || code === 'offline') {
      stopWithError(code);
    } else if (code) {
      controller.dispatch({ type: 'failed', reason: `stream request ${code}` });
    } else {
      controller.dispatch({ type: 'loading' });
      setState({ stream: data, isReady: true });
    }
  };

  /** Runs in parallel with playback of a prefetched URL. */
  const verifyAccess = async (): Promise<void> => {
    const code = errorCode((await requestStream()).error);
    const hasStarted = controller.getState().secondsPlayed > 0;
    if (
      code === 'locked' ||
      code === 'not_found' ||
      (code === 'offline' && !hasStarted)
    ) {
      stopWithError(code);
    }
  };

  useMediaRetry(controller, {
    isUrlExpired: () => clock.now() >= (state.stream?.expiresAtMs ?? Infinity),
    reloadStream: loadStream,
    onRetriesExhausted: () => stopWithError('unplayable'),
  });

  const handleMount = useEffectEvent(state.isReady ? verifyAccess : loadStream);
  useEffect(() => {
    handleMount();
  }, []);

  // The initial duration comes from a cached card, which may be stale.
  const durationSec = state.stream?.durationSec;
  useEffect(() => {
    if (durationSec) {
      controller.dispatch({ type: 'durationChanged', durationSec });
    }
  }, [controller, durationSec]);

  return {
    ...state,
    retryPlayback() {
      controller.play();
      loadStream();
    },
  };
};
