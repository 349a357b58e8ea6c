import type { Stream } from '@remanso/core/model/playback';
import { isLocked } from '@remanso/core/rules/access';
import { servedLanguage } from '@remanso/core/rules/language';
import { urlLifeSec } from '@remanso/core/rules/playback';
import { slugParams } from '@remanso/core/validation/fields';
import { streamQuery } from '@remanso/core/validation/playback';
import { addSeconds } from 'date-fns';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { route, type Route } from '../http/route';
import { noteDelivery } from '../learning/deliveries';
import { hasMembership } from '../membership/entitlements';
import { chosenLanguage, findRecording } from './queries';
import type { SignedUrls } from './signedUrls';

export const streamRoute = (context: Context, urls: SignedUrls): Route =>
  route({
    method: 'get',
    path: '/content/:id/stream',
    access: 'account',
    params: slugParams,
    query: streamQuery,
    async handle({ params: { id }, query, userId }): Promise<Stream> {
      const { db, catalog, now } = context;
      const card = catalog.card(id);
      if (!card || card.withdrawn) {
        throw new Refusal('not_found');
      }
      const member = await hasMembership(context, userId);
      if (isLocked(card, member)) {
        throw new Refusal('locked');
      }
      const wanted = query.language ?? (await chosenLanguage(db, userId));
      const language = servedLanguage(card.languages, wanted, member);
      const { recording, tracks, timeline } = await findRecording(
        db,
        id,
        language,
      );
      if (!recording) {
        throw new Refusal('not_found', 'This item has no recording.');
      }
      await noteDelivery(db, userId, id);

      const { kind, durationSec, mediaKey } = recording;
      const expiresAt = addSeconds(now(), urlLifeSec(durationSec));
      return {
        url: urls.sign(mediaKey, expiresAt),
        expiresAt: expiresAt.toISOString(),
        language,
        kind,
        durationSec,
        captions: tracks
          .filter(track => member || ['en', language].includes(track.language))
          .map(track => ({
            language: track.language,
            url: urls.sign(track.mediaKey, expiresAt),
          })),
        timeline,
      };
    },
  });
