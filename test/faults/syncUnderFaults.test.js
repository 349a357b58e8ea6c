import { setTimeout } from 'node:timers/promises';
import { chunk, map, range, times } from 'lodash-es';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { createDeployment } from '../../bench/support/deployment';
import { createEmailAddress, getErrorCode } from '../support/auth';
import { clientOf } from '../support/client';
import { startDatabaseProxy } from '../support/databaseProxy';
import { ago, MINUTE, placeOf, sessionOf } from '../support/practice';
import { holdLocks } from '../support/locks';

const MEMBER_COUNT = 20;
const SYNCS_PER_LESSON = 10;
const SYNCS_PER_ROUND = 500;
const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 1200;
const COURSES = times(25, index => ({
  id: `course-${index}`,
  type: 'course',
  titleEn: `Course ${index}`,
  lessons: [`lesson-${index}-a`, `lesson-${index}-b`],
  ceuHours: 1.5,
  isFree: true,
}));
const COURSE_IDS = map(COURSES, 'id').sort();
const LESSON_IDS = COURSES.flatMap(course => course.lessons);

const deployment = await createDeployment(inject('buildDirectory'));
const { DATABASE_URL, EDITOR_KEY } = deployment.settings;
const databaseProxy = await startDatabaseProxy(DATABASE_URL);
const startInstance = () =>
  deployment.startInstance({ DATABASE_URL: databaseProxy.url });
let instance = await startInstance();

const createClient = token => clientOf(instance.url, token);

// Only SIGKILL is followed by a restart, so a backend that crashes fails the tests.
const FAULTS = {
  async SIGKILL() {
    process.kill(instance.pid, 'SIGKILL');
    instance = await startInstance();
  },
  reset: databaseProxy.resetConnections,
  stall: databaseProxy.stallConnections,
  async outage() {
    databaseProxy.goOffline();
    await setTimeout(3 * RETRY_DELAY_MS);
    databaseProxy.goOnline();
  },
};

const createTeacher = async courseIds => {
  const email = createEmailAddress();
  const { accessToken } = await deployment.signIn(instance, email);
  const client = createClient(accessToken);
  const { body: request } = await client.put('/teacher-request', {
    school: 'Escuela del Río',
  });
  await createClient(EDITOR_KEY).patch(
    `/editor/teacher-requests/${request.id}`,
    { status: 'verified' },
  );
  for (const courseId of courseIds) {
    await client.post(`/courses/${courseId}/enrollment`);
  }
  return { email, accessToken };
};

/** A lesson counts toward a course only after its body was requested. */
const openLessons = async (accessToken, lessonIds) => {
  for (const lessonId of lessonIds) {
    await createClient(accessToken).get(`/content/${lessonId}`);
  }
};

/** Each sync has its own session, so that no later sync can mask its loss. */
const buildSync = (lessonId, percent) => ({
  progress: [placeOf(lessonId, { percent })],
  sessions: [sessionOf(lessonId, { startedAt: ago(20 * MINUTE) })],
});

const exportTables = async accessToken =>
  (await createClient(accessToken).get('/me/export')).body;

const responseStatuses = new Set();

/** Resends `sync` until it is acknowledged, as the app's queue does. */
const sendUntilAcknowledged = async (accessToken, sync) => {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const { status } = await createClient(accessToken)
      .post('/practice/sync', sync)
      .catch(() => ({ status: 'network error' }));
    responseStatuses.add(status);
    if (status === 200) {
      return;
    }
    await setTimeout(RETRY_DELAY_MS);
  }
  throw new Error(`No acknowledgement after ${MAX_ATTEMPT_COUNT} attempts`);
};

beforeAll(async () => {
  const lessons = LESSON_IDS.map(id => ({
    id,
    type: 'article',
    titleEn: id,
    bodyEn: 'Rest.',
    isFree: true,
  }));
  await createClient(EDITOR_KEY).post('/editor/catalog', {
    items: [...lessons, ...COURSES],
  });
});

afterAll(async () => {
  await deployment.close();
  await databaseProxy.close();
});

describe('10,000 syncs with a fault in every 500', () => {
  const FAULT_CYCLE = [
    'reset',
    'SIGKILL',
    'outage',
    'reset',
    'SIGKILL',
    'reset',
    'SIGKILL',
    'outage',
    'reset',
    'stall',
  ];
  let members;
  let acknowledgedCount = 0;

  const createMember = async () => {
    const { accessToken } = await createTeacher(COURSE_IDS);
    await openLessons(accessToken, LESSON_IDS);
    const syncs = LESSON_IDS.flatMap(lessonId =>
      range(1, SYNCS_PER_LESSON + 1).map(step =>
        buildSync(lessonId, (100 * step) / SYNCS_PER_LESSON),
      ),
    );
    const rounds = chunk(syncs, SYNCS_PER_ROUND / MEMBER_COUNT);
    return { accessToken, syncs, rounds };
  };

  /** All members sync concurrently, and the fault is injected halfway through. */
  const runRound = (roundIndex, injectFault) =>
    Promise.all(
      members.map(async ({ accessToken, rounds }) => {
        for (const sync of rounds[roundIndex]) {
          await sendUntilAcknowledged(accessToken, sync);
          acknowledgedCount++;
          if (acknowledgedCount % SYNCS_PER_ROUND === SYNCS_PER_ROUND / 2) {
            await injectFault();
          }
        }
      }),
    );

  beforeAll(async () => {
    members = await Promise.all(times(MEMBER_COUNT, createMember));
    for (const roundIndex of members[0].rounds.keys()) {
      const faultName = FAULT_CYCLE[roundIndex % FAULT_CYCLE.length];
      await runRound(roundIndex, FAULTS[faultName]);
    }
    for (const member of members) {
      member.tables = await exportTables(member.accessToken);
    }
  }, 600_000);

  test('every sync is acknowledged', () => {
    expect(acknowledgedCount).toBe(10_000);
  });

  test('a failed attempt is a 503 or a network error', () => {
    expect(responseStatuses).toEqual(new Set([200, 503, 'network error']));
  });

  test('every session is stored exactly once', () => {
    for (const { syncs, tables } of members) {
      const expectedIds = map(syncs, 'sessions[0].id').sort();
      expect(map(tables.practice_sessions, 'id').sort()).toEqual(expectedIds);
    }
  });

  test('every lesson has its last progress', () => {
    for (const { tables } of members) {
      expect(map(tables.playback_progress, 'percent')).toEqual(
        LESSON_IDS.map(() => 100),
      );
    }
  });

  test('every course has exactly one certificate', () => {
    for (const { tables } of members) {
      expect(map(tables.certificates, 'course_id').sort()).toEqual(COURSE_IDS);
    }
  });

  test('every course has exactly one CEU entry', () => {
    for (const { tables } of members) {
      expect(map(tables.ceu_entries, 'ref_id').sort()).toEqual(COURSE_IDS);
    }
  });
});

describe('a fault between a certificate’s insert and its commit', () => {
  const [course] = COURSES;
  const [firstLessonId, lastLessonId] = course.lessons;

  describe.each([
    ['SIGKILL', 'network error'],
    ['reset', 'unavailable'],
    ['stall', 'unavailable'],
  ])('%s', (faultName, expectedError) => {
    const completion = buildSync(lastLessonId, 100);
    let accessToken;
    let syncError;

    beforeAll(async () => {
      ({ accessToken } = await createTeacher([course.id]));
      await openLessons(accessToken, course.lessons);
      await sendUntilAcknowledged(accessToken, buildSync(firstLessonId, 100));

      const lock = await holdLocks(DATABASE_URL, 'lock table ceu_entries');
      const pendingError = createClient(accessToken)
        .post('/practice/sync', completion)
        .then(getErrorCode, () => 'network error');
      await lock.waitForBlockedQuery();
      await FAULTS[faultName]();
      await lock.commit();
      syncError = await pendingError;
    });

    test(`fails the sync with "${expectedError}"`, () => {
      expect(syncError).toBe(expectedError);
    });

    test('stores no part of the sync', async () => {
      expect(await exportTables(accessToken)).toMatchObject({
        practice_sessions: [{ content_id: firstLessonId }],
        playback_progress: [{ content_id: firstLessonId }],
        certificates: [],
        ceu_entries: [],
      });
    });

    test('concurrent resends issue one certificate and one CEU entry', async () => {
      await Promise.all(
        times(3, () => sendUntilAcknowledged(accessToken, completion)),
      );
      expect(await exportTables(accessToken)).toMatchObject({
        certificates: [{ course_id: course.id }],
        ceu_entries: [{ ref_id: course.id }],
      });
    });
  });
});

describe('after its connections were reset and stalled, the backend', () => {
  test('still runs background jobs', async () => {
    const { email } = await createTeacher([]);
    await expect
      .poll(() => deployment.inbox.read(email)[0].subject)
      .toContain('verified teacher');
  });

  test('exits with code 0 on SIGTERM', async () => {
    expect(await instance.stop()).toBe(0);
  });
});
