import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { correctCertificateName } from '../../backend/src/learning/certificates';
import { startTestBackend } from '../support/backend';
import { changeItem, publishItems, withdrawItem } from '../support/catalog';
import {
  certificatesOf,
  enrollIn,
  finishCourse,
  finishLesson,
} from '../support/learning';
import { placeOf, sessionOf } from '../support/practice';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
  await publishItems(backend, [
    ...['a', 'b', 'c', 'd'].map(id => ({ id, type: 'meditation' })),
    { id: 'essay', type: 'article' },
  ]);
});
afterAll(() => backend.close());

const publishCourse = async (lessons, fields) => {
  const id = randomUUID();
  await publishItems(backend, [
    { id, lessons, certificate: true, ceuHours: 1.5, ...fields },
  ]);
  return id;
};

const enrollmentOf = async member =>
  (await member.get('/enrollments')).body.items[0];

const claimCompletion = (member, id, fields) =>
  member.post('/practice/sync', {
    progress: [placeOf(id, { percent: 100, ...fields })],
  });

describe('enrolling', () => {
  test('twice gives the same enrollment', async () => {
    const member = await backend.signUp();
    const courseId = await publishCourse(['a', 'b']);
    const [first, second] = await Promise.all([
      enrollIn(member, courseId),
      enrollIn(member, courseId),
    ]);
    expect(first.body).toMatchObject({
      userId: member.id,
      courseId,
      completedLessonIds: [],
      status: 'enrolled',
      completedAt: null,
    });
    expect(second.body).toEqual(first.body);
  });

  test('needs a live course, and a membership unless it is free', async () => {
    const visitor = await backend.signUp({ status: 'none' });
    const withdrawn = await publishCourse(['a'], { isFree: true });
    await withdrawItem(backend, withdrawn);
    const statusFor = async id => (await enrollIn(visitor, id)).status;

    expect(await statusFor(await publishCourse(['a']))).toBe(403);
    expect(await statusFor(await publishCourse(['a'], { isFree: true }))).toBe(
      200,
    );
    expect(await statusFor(withdrawn)).toBe(404);
    expect(await statusFor('a')).toBe(404);
  });

  test('counts the lessons finished before it', async () => {
    const member = await backend.signUp();
    await finishLesson(member, 'b');
    await finishLesson(member, 'a');
    const { body } = await enrollIn(member, await publishCourse(['a', 'b']));
    expect(body).toMatchObject({
      status: 'completed',
      completedLessonIds: ['b', 'a'],
    });
    expect(await certificatesOf(member)).toHaveLength(1);
  });
});

describe('a lesson', () => {
  test('completes at 95%, whatever was played, and a replay does not undo it', async () => {
    const member = await backend.signUp();
    await enrollIn(member, await publishCourse(['a', 'b']));
    const completedAfter = async percent => {
      await finishLesson(member, 'a', { percent, completedAt: null });
      return (await enrollmentOf(member)).completedLessonIds;
    };
    expect(await completedAfter(94.9)).toEqual([]);
    expect(await completedAfter(95)).toEqual(['a']);
    expect(await completedAfter(3)).toEqual(['a']);
  });

  test('counts only once its recording or body was given', async () => {
    const member = await backend.signUp();
    await enrollIn(member, await publishCourse(['a', 'essay']));
    await claimCompletion(member, 'a');
    await claimCompletion(member, 'essay');
    expect((await enrollmentOf(member)).completedLessonIds).toEqual([]);

    await member.get('/content/a/stream');
    expect(await certificatesOf(member)).toEqual([]);
    await member.get('/content/essay');
    expect(await certificatesOf(member)).toHaveLength(1);
  });

  test('still counts when the plan ends before the queue syncs', async () => {
    const member = await backend.signUp();
    await enrollIn(member, await publishCourse(['a']));
    await member.get('/content/a/stream');
    await member.put('/dev/membership', {
      email: member.email,
      status: 'expired',
      plan: 'monthly',
    });
    await claimCompletion(member, 'a');
    expect(await certificatesOf(member)).toHaveLength(1);
  });

  test.each(['challenge', 'docuseries'])(
    'of a %s can be taken at any pace',
    async type => {
      const member = await backend.signUp();
      await finishCourse(member, await publishCourse(['a', 'b'], { type }));
      expect((await enrollmentOf(member)).status).toBe('completed');
    },
  );
});

describe('a certificate', () => {
  test('is issued once when the last lessons and the enrollment arrive together', async () => {
    const courseId = await publishCourse(['a', 'b']);
    for (let round = 0; round < 8; round += 1) {
      const member = await backend.signUp();
      await member.get('/content/a/stream');
      await member.get('/content/b/stream');
      if (round % 2) {
        await enrollIn(member, courseId);
      }
      const replies = await Promise.all([
        claimCompletion(member, 'a'),
        claimCompletion(member, 'b'),
        enrollIn(member, courseId),
      ]);
      expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
      const issued = await certificatesOf(member);
      expect(issued).toHaveLength(1);

      await claimCompletion(member, 'b');
      expect(await certificatesOf(member)).toEqual(issued);
    }
  });

  test('synced a day late is dated the local day of practice', async () => {
    const member = await backend.signUp();
    await enrollIn(member, await publishCourse(['a']));
    const completedAt = '2026-03-10T05:40:00.000Z';
    const session = sessionOf('a', {
      startedAt: '2026-03-10T05:30:00.000Z',
      timeZone: 'America/Los_Angeles',
    });
    const late = { completedAt, updatedAt: completedAt };
    await finishLesson(member, 'a', late, [session]);
    await finishLesson(member, 'a', late, [session]);

    expect(await certificatesOf(member)).toMatchObject([
      { issuedAt: completedAt, completedOn: '2026-03-09' },
    ]);
  });

  test.each([
    ['Asia/Tokyo', '2026-03-11'],
    ['Nowhere/Known', '2026-03-10'],
  ])(
    'for reading alone, enrolled from %s, is dated %s',
    async (timeZone, day) => {
      const member = await backend.signUp();
      await enrollIn(member, await publishCourse(['essay']), { timeZone });
      await member.get('/content/essay');
      await claimCompletion(member, 'essay', {
        completedAt: '2026-03-10T20:00:00Z',
      });
      expect(await certificatesOf(member)).toMatchObject([
        { completedOn: day },
      ]);
    },
  );

  test('is not issued by a course that gives none', async () => {
    const member = await backend.signUp();
    await finishCourse(
      member,
      await publishCourse(['a'], { certificate: false }),
    );
    expect((await enrollmentOf(member)).status).toBe('completed');
    expect(await certificatesOf(member)).toEqual([]);
  });

  test('keeps its name, title and hours until an editor corrects the name', async () => {
    const member = await backend.signUp({ displayName: 'Rūta Petrauskaite' });
    const courseId = await publishCourse(['a'], { titleEn: 'Roots' });
    await finishCourse(member, courseId);
    const [issued] = await certificatesOf(member);
    expect(issued).toMatchObject({
      name: 'Rūta Petrauskaite',
      courseTitle: { en: 'Roots' },
      ceuHours: 1.5,
      serial: expect.stringMatching(/^\w{4}(-\w{4}){3}$/),
    });

    await member.patch('/me', { displayName: 'Someone Else' });
    await changeItem(backend, courseId, { titleEn: 'Wings', ceuHours: 40 });
    expect(await certificatesOf(member)).toEqual([issued]);

    const name = 'Rūta Petrauskaitė';
    await correctCertificateName(backend.context, issued.serial, name);
    expect(await certificatesOf(member)).toEqual([{ ...issued, name }]);
  });
});

describe('the public page', () => {
  test('confirms a serial however it is typed, with markup as text and nothing private', async () => {
    const member = await backend.signUp({ displayName: '<b>Ana</b> & Co' });
    await finishCourse(
      member,
      await publishCourse(['a'], { titleEn: 'Roots' }),
    );
    const [{ serial, verifyUrl }] = await certificatesOf(member);

    const { status, body } = await backend.nobody.get(verifyUrl);
    expect(status).toBe(200);
    for (const shown of ['&lt;b&gt;Ana&lt;/b&gt; &amp; Co', 'Roots', serial]) {
      expect(body).toContain(shown);
    }
    for (const hidden of ['<b>', member.email, member.id]) {
      expect(body).not.toContain(hidden);
    }
    const typed = serial.toLowerCase().replaceAll('-', '+');
    expect((await backend.nobody.get(`/verify?serial=${typed}`)).body).toBe(
      body,
    );
  });

  test('says when no certificate has the serial', async () => {
    const reply = await backend.nobody.get('/verify/AAAA-AAAA-AAAA-AAAA');
    expect(reply.status).toBe(404);
    expect(reply.body).toContain('No certificate has this serial');
  });
});

describe('when the lessons change', () => {
  const twoOfThree = async courseId => {
    const member = await backend.signUp();
    await enrollIn(member, courseId);
    await finishLesson(member, 'a');
    await finishLesson(member, 'b');
    return member;
  };

  test('a finished course stays finished, and an unfinished one grows', async () => {
    const courseId = await publishCourse(['a', 'b', 'c']);
    const graduate = await backend.signUp();
    await finishCourse(graduate, courseId);
    const issued = await certificatesOf(graduate);
    const student = await twoOfThree(courseId);

    await changeItem(backend, courseId, { lessons: ['a', 'b', 'c', 'd'] });
    expect((await enrollmentOf(graduate)).status).toBe('completed');
    await finishLesson(graduate, 'd');
    expect(await certificatesOf(graduate)).toEqual(issued);
    expect(await enrollmentOf(student)).toMatchObject({
      status: 'enrolled',
      completedLessonIds: ['a', 'b'],
      course: { lessonIds: ['a', 'b', 'c', 'd'] },
    });
  });

  test('removing the last unfinished lesson completes the course', async () => {
    const courseId = await publishCourse(['a', 'b', 'c']);
    const student = await twoOfThree(courseId);
    const newcomer = await backend.signUp();
    await enrollIn(newcomer, courseId);

    await changeItem(backend, courseId, { lessons: ['a', 'b'] });
    expect(await certificatesOf(student)).toHaveLength(1);
    expect((await enrollmentOf(newcomer)).status).toBe('enrolled');
  });

  test('a course cannot be emptied, nor a listed lesson withdrawn', async () => {
    const courseId = await publishCourse(['a']);
    const refusal = { code: 'publication_faults' };
    await expect(
      changeItem(backend, courseId, { lessons: [] }),
    ).rejects.toMatchObject(refusal);
    await expect(withdrawItem(backend, 'a')).rejects.toMatchObject(refusal);
  });
});
