import type { User } from '@remanso/core/model/account';
import { teacherRequestSchema } from '@remanso/core/validation/teaching';
import { readUser } from '../account/queries';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { route, type Route } from '../http/route';
import { readLedger } from './ledger';
import { ledgerCsv } from './ledgerCsv';
import { findTeacherRequest, requestTeacherStatus } from './requests';
import { listTrainingOutlines, listTrainings } from './trainings';

export const teachingRoutes = (context: Context): Route[] => {
  const { db } = context;

  const requireTeacher = async (userId: string): Promise<User> => {
    const user = await readUser(db, userId);
    if (!user.isTeacher) {
      throw new Refusal('teachers_only');
    }
    return user;
  };

  return [
    route({
      method: 'get',
      path: '/teacher-request',
      access: 'account',
      handle: ({ userId }) => findTeacherRequest(db, 'userId', userId),
    }),
    route({
      method: 'put',
      path: '/teacher-request',
      access: 'account',
      body: teacherRequestSchema,
      handle: ({ userId, body }) =>
        requestTeacherStatus(db, userId, body, context.now()),
    }),
    route({
      method: 'get',
      path: '/ceu',
      access: 'account',
      async handle({ userId }) {
        await requireTeacher(userId);
        return readLedger(db, userId);
      },
    }),
    route({
      method: 'get',
      path: '/ceu.csv',
      access: 'account',
      async handle({ userId, res }) {
        const teacher = await requireTeacher(userId);
        const { items } = await readLedger(db, userId);
        res
          .attachment('remanso-ceu.csv')
          .send(ledgerCsv(context, teacher, items));
      },
    }),
    route({
      method: 'get',
      path: '/trainings',
      access: 'account',
      async handle({ userId }) {
        const { isTeacher } = await readUser(db, userId);
        const list = isTeacher ? listTrainings : listTrainingOutlines;
        return { items: await list(db) };
      },
    }),
  ];
};
