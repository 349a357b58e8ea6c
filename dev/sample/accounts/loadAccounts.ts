import { subDays } from 'date-fns';
import {
  changeProfile,
  findOrCreateUser,
} from '../../../backend/src/account/queries';
import type { Context } from '../../../backend/src/context';
import { noteDelivery } from '../../../backend/src/learning/deliveries';
import { enroll } from '../../../backend/src/learning/enrollments';
import { createPracticeSync } from '../../../backend/src/practice/sync';
import {
  decideTeacherRequest,
  requestTeacherStatus,
} from '../../../backend/src/teaching/requests';
import { setLocalMembership } from '../../backend/localStore';
import type { SampleItem } from '../catalog/item';
import { loadPlaylists } from './loadPlaylists';
import { personasOf, type Persona } from './personas';
import { allSittings, practiceRecordsOf, TIME_ZONE } from './practiceRecords';

const loadAccount = async (
  context: Context,
  persona: Persona,
): Promise<void> => {
  const { db, now } = context;
  const { email, profile, membership, courses, credentials } = persona;
  const { id: userId, isTeacher } = await findOrCreateUser(db, email);
  await changeProfile(db, userId, profile);
  await setLocalMembership(context, { email, ...membership });
  await loadPlaylists(context, userId, email);

  for (const { contentId } of allSittings(persona)) {
    await noteDelivery(db, userId, contentId);
  }
  await createPracticeSync(context)(
    userId,
    practiceRecordsOf(context, persona),
  );
  for (const { courseId, sittings } of courses) {
    await enroll(db, {
      userId,
      courseId,
      startedAt: subDays(now(), sittings[0]!.daysAgo + 1),
      timeZone: TIME_ZONE,
    });
  }

  if (credentials && !isTeacher) {
    const request = await requestTeacherStatus(db, userId, credentials, now());
    await decideTeacherRequest(db, request.id, { status: 'verified' });
  }
};

export const loadAccounts = async (
  context: Context,
  items: SampleItem[],
): Promise<void> => {
  for (const persona of personasOf(items)) {
    await loadAccount(context, persona);
  }
};
