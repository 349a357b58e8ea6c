import type {
  RequestStatus,
  TeacherRequest,
} from '@remanso/core/model/teaching';
import type {
  Decision,
  TeacherCredentials,
} from '@remanso/core/validation/teaching';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../db/connect';
import { Refusal } from '../http/Refusal';
import { enqueue } from '../jobs/enqueue';
import { lockAccounts } from '../learning/locks';
import { creditCourses } from './credits';
import { teacherRequests } from './tables';

export const MAIL_DECISION = 'mail_teacher_decision';

const DECIDED_FROM: Record<Decision['status'], RequestStatus[]> = {
  verified: ['pending', 'declined', 'revoked'],
  declined: ['pending'],
  revoked: ['verified'],
};

const readRequests = async (
  db: Database,
  which: SQL | undefined,
): Promise<TeacherRequest[]> => {
  const rows = await db
    .select({
      request: teacherRequests,
      displayName: users.displayName,
      email: users.email,
    })
    .from(teacherRequests)
    .innerJoin(users, eq(users.id, teacherRequests.userId))
    .where(which)
    .orderBy(teacherRequests.requestedAt);
  return rows.map(({ request, ...applicant }) => ({
    ...request,
    ...applicant,
    requestedAt: request.requestedAt.toISOString(),
  }));
};

/** The oldest first. */
export const listTeacherRequests = (
  db: Database,
  status?: RequestStatus,
): Promise<TeacherRequest[]> =>
  readRequests(db, status && eq(teacherRequests.status, status));

export const findTeacherRequest = async (
  db: Database,
  key: 'id' | 'userId',
  value: string,
): Promise<TeacherRequest | null> =>
  (await readRequests(db, eq(teacherRequests[key], value)))[0] ?? null;

/** Asking again replaces a request that is pending, declined or revoked. */
export const requestTeacherStatus = (
  db: Database,
  userId: string,
  credentials: TeacherCredentials,
  now: Date,
): Promise<TeacherRequest> =>
  db.transaction(async tx => {
    const { rowCount } = await tx
      .update(users)
      .set({ teacherStatus: 'pending' })
      .where(and(eq(users.id, userId), ne(users.teacherStatus, 'verified')));
    if (!rowCount) {
      throw new Refusal('already_teacher');
    }
    const request = {
      ...credentials,
      userId,
      status: 'pending' as const,
      reason: null,
      requestedAt: now,
    };
    await tx
      .insert(teacherRequests)
      .values(request)
      .onConflictDoUpdate({ target: teacherRequests.userId, set: request });
    return (await findTeacherRequest(tx, 'userId', userId))!;
  });

const readLocked = async (
  tx: Database,
  id: string,
): Promise<TeacherRequest | null> => {
  const seen = await findTeacherRequest(tx, 'id', id);
  await lockAccounts(tx, seen ? [seen.userId] : []);
  return findTeacherRequest(tx, 'id', id);
};

/** Verifies, declines or revokes, and e-mails the result. A repeat changes nothing. */
export const decideTeacherRequest = (
  db: Database,
  id: string,
  { status, reason }: Decision,
): Promise<TeacherRequest> =>
  db.transaction(async tx => {
    const request = await readLocked(tx, id);
    if (!request) {
      throw new Refusal('not_found');
    }
    if (request.status === status) {
      return request;
    }
    if (!DECIDED_FROM[status].includes(request.status)) {
      throw new Refusal(
        'request_settled',
        `A request that is ${request.status} cannot be ${status}.`,
      );
    }

    const outcome = { status, reason: reason ?? null };
    await tx
      .update(teacherRequests)
      .set(outcome)
      .where(eq(teacherRequests.id, id));
    await tx
      .update(users)
      .set({ teacherStatus: status === 'verified' ? status : 'none' })
      .where(eq(users.id, request.userId));
    await creditCourses(tx, [request.userId]);
    await enqueue(tx, MAIL_DECISION, { id }, { key: `${MAIL_DECISION}:${id}` });
    return { ...request, ...outcome };
  });
