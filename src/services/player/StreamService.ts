import type { Language } from '@remanso/core/model/language';
import type { Stream } from '@remanso/core/model/playback';
import { urlLifeSec } from '@remanso/core/rules/playback';
import { api } from '../api';
import type { Extra } from '../extra';
import { parseCues, type Cue } from './captionCues';

export interface SignedStream extends Stream {
  /** The expiry in device time, which may differ from the backend time of `expiresAt`. */
  expiresAtMs: number;
}

export const StreamService = api.injectEndpoints({
  endpoints: build => ({
    stream: build.query<SignedStream, { id: string; language: Language }>({
      async queryFn({ id, language }, { extra }, _options, request) {
        const requestedAtMs = (extra as Extra).device.clock.now();
        const { data, error } = await request({
          url: `/content/${encodeURIComponent(id)}/stream`,
          params: { language },
        });
        if (error) {
          return { error };
        }
        const stream = data as Stream;
        const expiresAtMs =
          requestedAtMs + urlLifeSec(stream.durationSec) * 1000;
        return { data: { ...stream, expiresAtMs } };
      },
      providesTags: ['Gated'],
      keepUnusedDataFor: 5,
    }),
    captions: build.query<Cue[], string>({
      // A signed URL needs no bearer token, and its host must not be given one.
      async queryFn(url) {
        const text = await fetch(url)
          .then(reply => (reply.ok ? reply.text() : null))
          .catch(() => null);
        return text === null
          ? { error: { code: 'unavailable' } }
          : { data: parseCues(text) };
      },
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useCaptionsQuery } = StreamService;
