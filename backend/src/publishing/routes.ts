import { changeLogPageSchema } from '@remanso/core/validation/publishingRequests';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { editorCatalogRoutes } from './api/catalogRoutes';
import { editorMediaRoutes } from './api/mediaRoutes';
import { editorNoticeRoutes } from './api/noticeRoutes';
import { readChangeLog } from './changeLog';

export const editorRoutes = (context: Context): Route[] => [
  ...editorCatalogRoutes(context),
  ...editorMediaRoutes(context),
  ...editorNoticeRoutes(context),
  route({
    method: 'get',
    path: '/editor/changes',
    access: 'editor',
    query: changeLogPageSchema,
    handle: async ({ query }) => ({
      items: await readChangeLog(context.db, query.before),
    }),
  }),
];
