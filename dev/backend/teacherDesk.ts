import { uuidParams } from '@remanso/core/validation/fields';
import { decisionSchema } from '@remanso/core/validation/teaching';
import type { Context } from '../../backend/src/context';
import { route, type Route } from '../../backend/src/http/route';
import {
  decideTeacherRequest,
  listTeacherRequests,
} from '../../backend/src/teaching/requests';

/** Lets the dev panel decide teacher requests without the editor key. */
export const teacherDeskRoutes = ({ db }: Context): Route[] => [
  route({
    method: 'get',
    path: '/dev/teacher-requests',
    access: 'public',
    handle: async () => ({ items: await listTeacherRequests(db, 'pending') }),
  }),
  route({
    method: 'put',
    path: '/dev/teacher-requests/:id',
    access: 'public',
    params: uuidParams,
    body: decisionSchema,
    handle: ({ params, body }) => decideTeacherRequest(db, params.id, body),
  }),
];
