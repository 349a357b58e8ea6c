import { uuidParams } from '@remanso/core/validation/fields';
import {
  finishedUploadSchema,
  mediaKeysSchema,
  uploadedFileSchema,
} from '@remanso/core/validation/publishingRequests';
import type { Context } from '../../context';
import { route, type Route } from '../../http/route';
import { findMedia } from '../media/store';
import { finishUpload, receiveFile } from '../media/uploads';
import { isOnDisk } from '../media/volume';

export const editorMediaRoutes = (context: Context): Route[] => [
  route({
    method: 'post',
    path: '/editor/media/lookup',
    access: 'editor',
    body: mediaKeysSchema,
    bodyLimit: '1mb',
    async handle({ body }) {
      const known = await findMedia(context.db, body.keys);
      return {
        items: known.filter(media =>
          isOnDisk(context.settings.MEDIA_DIR, media),
        ),
      };
    },
  }),
  route({
    method: 'put',
    path: '/editor/uploads/:id/*path',
    access: 'editor',
    params: uploadedFileSchema,
    handle: ({ params, req }) =>
      receiveFile(context, params.id, params.path, req),
  }),
  route({
    method: 'post',
    path: '/editor/uploads/:id',
    access: 'editor',
    params: uuidParams,
    body: finishedUploadSchema,
    handle: ({ params, body }) => finishUpload(context, params.id, body.use),
  }),
];
