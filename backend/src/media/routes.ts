import { join } from 'node:path';
import { slug, text } from '@remanso/core/validation/fields';
import { array, object } from 'yup';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { route, type Route } from '../http/route';
import { sendFile } from './sendFile';
import { createSignedUrls } from './signedUrls';
import { streamRoute } from './streamRoute';

// Every stored file is named by its content, so it never changes.
const IMMUTABLE = 'max-age=31536000, immutable';

const named = object({ name: slug() });
const signed = named.shape({ token: text(1000).required() });

export const mediaRoutes = (context: Context): Route[] => {
  const urls = createSignedUrls(context);
  const folder = (path: string): string =>
    join(context.settings.MEDIA_DIR, path);
  const admit = (token: string, asset: string): void => {
    if (!urls.opens(token, asset)) {
      throw new Refusal('locked', 'This address has expired or is not valid.');
    }
  };

  return [
    route({
      method: 'get',
      path: '/images/:name',
      access: 'public',
      params: named,
      handle: ({ params: { name }, res }) =>
        sendFile(res, folder('images'), name, `public, ${IMMUTABLE}`),
    }),
    route({
      method: 'get',
      path: '/media/:token/recordings/:name/*file',
      access: 'public',
      params: signed.shape({ file: array(text(255).defined()).required() }),
      handle({ params: { token, name, file }, res }) {
        const asset = `recordings/${name}`;
        admit(token, asset);
        return sendFile(
          res,
          folder(asset),
          join(...file),
          `private, ${IMMUTABLE}`,
        );
      },
    }),
    route({
      method: 'get',
      path: '/media/:token/captions/:name',
      access: 'public',
      params: signed,
      handle({ params: { token, name }, res }) {
        admit(token, `captions/${name}`);
        return sendFile(res, folder('captions'), name, `private, ${IMMUTABLE}`);
      },
    }),
    streamRoute(context, urls),
  ];
};
