import { slugParams } from '@remanso/core/validation/fields';
import {
  attendanceSchema,
  trainingSchema,
} from '@remanso/core/validation/teaching';
import type { Context } from '../../context';
import { route, type Route } from '../../http/route';
import { creditTraining } from '../../teaching/credits';
import {
  listTrainings,
  saveTraining,
  withdrawTraining,
} from '../../teaching/trainings';
import { withChangeLog, withMemberChangeLog } from '../changeLog';

export const editorTrainingRoutes = (context: Context): Route[] => [
  route({
    method: 'get',
    path: '/editor/trainings',
    access: 'editor',
    handle: async () => ({ items: await listTrainings(context.db) }),
  }),
  route({
    method: 'put',
    path: '/editor/trainings/:id',
    access: 'editor',
    params: slugParams,
    body: trainingSchema,
    handle: ({ params: { id }, body }) =>
      withChangeLog(
        context,
        { action: 'save', subject: `trainings/${id}` },
        tx => saveTraining(tx, id, body),
      ),
  }),
  route({
    method: 'delete',
    path: '/editor/trainings/:id',
    access: 'editor',
    params: slugParams,
    handle: ({ params: { id } }) =>
      withChangeLog(
        context,
        { action: 'withdraw', subject: `trainings/${id}` },
        tx => withdrawTraining(tx, id),
      ),
  }),
  route({
    method: 'post',
    path: '/editor/trainings/:id/credits',
    access: 'editor',
    params: slugParams,
    body: attendanceSchema,
    handle: ({ params: { id }, body }) =>
      withMemberChangeLog(
        context,
        { action: 'credit', subject: `trainings/${id}` },
        tx => creditTraining(tx, id, body, context.now()),
      ),
  }),
];
