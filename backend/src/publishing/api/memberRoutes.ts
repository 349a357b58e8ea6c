import { uuidParams } from '@remanso/core/validation/fields';
import {
  nameCorrectionSchema,
  serialSchema,
} from '@remanso/core/validation/learning';
import { grantSchema } from '@remanso/core/validation/publishingRequests';
import {
  decisionSchema,
  requestFilterSchema,
} from '@remanso/core/validation/teaching';
import { addHours } from 'date-fns/addHours';
import { findUser } from '../../account/queries';
import type { Context } from '../../context';
import { Refusal } from '../../http/Refusal';
import { route, type Route } from '../../http/route';
import { correctCertificateName } from '../../learning/certificates';
import { grantMembership } from '../../membership/grants';
import {
  decideTeacherRequest,
  listTeacherRequests,
} from '../../teaching/requests';
import { withMemberChangeLog } from '../changeLog';

export const editorMemberRoutes = (context: Context): Route[] => [
  route({
    method: 'get',
    path: '/editor/teacher-requests',
    access: 'editor',
    query: requestFilterSchema,
    handle: async ({ query }) => ({
      items: await listTeacherRequests(context.db, query.status),
    }),
  }),
  route({
    method: 'patch',
    path: '/editor/teacher-requests/:id',
    access: 'editor',
    params: uuidParams,
    body: decisionSchema,
    handle: ({ params, body }) =>
      withMemberChangeLog(
        context,
        { action: body.status, subject: 'teacher-requests' },
        tx => decideTeacherRequest(tx, params.id, body),
      ),
  }),
  route({
    method: 'patch',
    path: '/editor/certificates/:serial',
    access: 'editor',
    params: serialSchema,
    body: nameCorrectionSchema,
    handle: ({ params, body }) =>
      withMemberChangeLog(
        context,
        { action: 'rename', subject: `certificates/${params.serial}` },
        db =>
          correctCertificateName({ ...context, db }, params.serial, body.name),
      ),
  }),
  route({
    method: 'post',
    path: '/editor/memberships',
    access: 'editor',
    body: grantSchema,
    async handle({ body: { email, days, plan } }) {
      const user = await findUser(context.db, email);
      if (!user) {
        throw new Refusal(
          'not_found',
          'No account has that address. Its owner must sign in once first.',
        );
      }
      const until = addHours(context.now(), 24 * days);
      return withMemberChangeLog(
        context,
        { action: 'grant', subject: 'memberships' },
        db => grantMembership({ ...context, db }, user.id, { plan, until }),
      );
    },
  }),
];
