import { isLocked } from '@remanso/core/rules/access';
import { slugParams } from '@remanso/core/validation/fields';
import {
  enrollmentSchema,
  serialSchema,
} from '@remanso/core/validation/learning';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { route, type Route } from '../http/route';
import { hasMembership } from '../membership/entitlements';
import { listCertificates } from './certificates';
import { enroll, listEnrollments } from './enrollments';
import { sendVerifyPage } from './verifyPage';

export const learningRoutes = (context: Context): Route[] => [
  route({
    method: 'post',
    path: '/courses/:id/enrollment',
    access: 'account',
    params: slugParams,
    body: enrollmentSchema,
    async handle({ userId, params: { id: courseId }, body: { timeZone } }) {
      const course = context.catalog.card(courseId);
      if (course?.format !== 'series' || course.withdrawn) {
        throw new Refusal('not_found');
      }
      if (isLocked(course, await hasMembership(context, userId))) {
        throw new Refusal('locked');
      }
      const startedAt = context.now();
      await enroll(context.db, { userId, courseId, startedAt, timeZone });
      return (await listEnrollments(context, userId, courseId))[0];
    },
  }),
  route({
    method: 'get',
    path: '/enrollments',
    access: 'account',
    handle: async ({ userId }) => ({
      items: await listEnrollments(context, userId),
    }),
  }),
  route({
    method: 'get',
    path: '/certificates',
    access: 'account',
    handle: async ({ userId }) => ({
      items: await listCertificates(context, userId),
    }),
  }),
  route({
    method: 'get',
    path: '/verify/:serial',
    access: 'public',
    params: serialSchema,
    handle: call => sendVerifyPage(context, call, call.params.serial),
  }),
  route({
    method: 'get',
    path: '/verify',
    access: 'public',
    query: serialSchema,
    handle: call => sendVerifyPage(context, call, call.query.serial),
  }),
];
