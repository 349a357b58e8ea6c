import { slugParams } from '@remanso/core/validation/fields';
import { noticeChangeSchema } from '@remanso/core/validation/publishingNotices';
import type { Context } from '../../context';
import { route, type Route } from '../../http/route';
import { removeNotice, saveNotice } from '../../updates/notices';
import { readNotices } from '../../updates/queries';
import { withChangeLog } from '../changeLog';

const MAX_LISTED = 200;

export const editorNoticeRoutes = (context: Context): Route[] => [
  route({
    method: 'get',
    path: '/editor/notices',
    access: 'editor',
    handle: async () => ({ items: await readNotices(context.db, MAX_LISTED) }),
  }),
  route({
    method: 'put',
    path: '/editor/notices/:id',
    access: 'editor',
    params: slugParams,
    body: noticeChangeSchema.omit(['id']),
    handle: ({ params, body }) => saveNotice(context, { ...body, ...params }),
  }),
  route({
    method: 'delete',
    path: '/editor/notices/:id',
    access: 'editor',
    params: slugParams,
    handle: ({ params: { id } }) =>
      withChangeLog(
        context,
        { action: 'withdraw', subject: `notices/${id}` },
        tx => removeNotice(tx, id),
      ),
  }),
];
