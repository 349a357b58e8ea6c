import { changeLogPageSchema } from '@remanso/core/validation/publishingRequests';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { editorCatalogRoutes } from './api/catalogRoutes';
import { editorMediaRoutes } from './api/mediaRoutes';
import { editorMemberRoutes } from './api/memberRoutes';
import { editorNoticeRoutes } from './api/noticeRoutes';
import { editorTrainingRoutes } from './api/trainingRoutes';
import { readChangeLog } from './changeLog';

export const editorRoutes = (context: Context): Route[] => [
  ...editorCatalogRoutes(context),
  ...editorMediaRoutes(context),
  ...editorNoticeRoutes(context),
  ...editorTrainingRoutes(context),
  ...editorMemberRoutes(context),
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
