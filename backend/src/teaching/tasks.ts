import type { TaskList } from 'graphile-worker';
import { readUser } from '../account/queries';
import type { Context } from '../context';
import { decisionMail } from './decisionMail';
import { findTeacherRequest, MAIL_DECISION } from './requests';

export const teachingTasks = ({ db, mailer }: Context): TaskList => ({
  async [MAIL_DECISION](payload) {
    const { id } = payload as { id: string };
    const request = await findTeacherRequest(db, 'id', id);
    const mail =
      request &&
      decisionMail(request, (await readUser(db, request.userId)).language);
    if (mail) {
      await mailer.send(mail);
    }
  },
});
