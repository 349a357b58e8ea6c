import { trainingSchema } from '@remanso/core/validation/teaching';
import Papa from 'papaparse';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { creditTraining } from '../../backend/src/teaching/credits';
import {
  saveTraining,
  withdrawTraining,
} from '../../backend/src/teaching/trainings';
import { startTestBackend } from '../support/backend';
import { changeItem, publishItems } from '../support/catalog';
import {
  certificatesOf,
  decideRequest,
  enrollIn,
  finishCourse,
  finishLesson,
  verifyTeacher,
} from '../support/learning';
import { ago, MINUTE, sessionOf } from '../support/practice';

const TRAINING = {
  titleEn: '=HYPERLINK("x")\nYin, 50 hours',
  ceuHours: 50,
  ceuCategory: 'anatomy',
  priceFull: 900,
  priceTeacher: 725,
  currency: 'eur',
  checkoutUrl: 'https://shop.remanso.test/yin',
};

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
  await publishItems(backend, [
    { id: 'a', type: 'meditation' },
    { id: 'b', type: 'meditation' },
    { id: 'pair', lessons: ['a', 'b'], ceuHours: 1.5, certificate: true },
    { id: 'uncertified', lessons: ['a'], ceuHours: 2, certificate: false },
    { id: 'no-credit', lessons: ['b'], certificate: true },
  ]);
  for (const id of ['yin', 'past']) {
    await saveTraining(
      backend.context.db,
      id,
      trainingSchema.validateSync(TRAINING),
    );
  }
  await withdrawTraining(backend.context.db, 'past');
});
afterAll(() => backend.close());

const newTeacher = async profile =>
  verifyTeacher(await backend.signUp(profile));
const userOf = async member => (await member.get('/me')).body.user;
const ledgerOf = async member => (await member.get('/ceu')).body;
const letterTo = ({ email }) =>
  vi.waitUntil(() => backend.inbox.read(email)[0], { timeout: 20_000 });
const attend = ({ email }, fields) =>
  creditTraining(backend.context.db, 'yin', { email, ...fields }, new Date());

describe('a request for teacher status', () => {
  test('needs a school or a registry number', async () => {
    const member = await backend.signUp();
    const statusFor = async body =>
      (await member.put('/teacher-request', body)).status;
    expect(await statusFor({ school: '  ' })).toBe(400);
    expect((await member.get('/teacher-request')).body).toBeNull();
    expect(
      await statusFor({ registryNumber: 'RYT 12345', status: 'verified' }),
    ).toBe(200);
    expect(await userOf(member)).toMatchObject({
      teacherStatus: 'pending',
      isTeacher: false,
    });
  });

  test('once verified makes a teacher, who is told in their language', async () => {
    const teacher = await newTeacher({ language: 'es' });
    expect(await userOf(teacher)).toMatchObject({
      teacherStatus: 'verified',
      isTeacher: true,
    });
    expect((await letterTo(teacher)).subject).toBe(
      'Verificamos tu perfil docente en Remanso',
    );
    expect(
      (await teacher.put('/teacher-request', { school: 'x' })).status,
    ).toBe(409);
    expect((await decideRequest(teacher, 'declined', 'Late')).status).toBe(409);
  });

  test('is declined with a reason, mailed with markup as text, and can be sent again', async () => {
    const member = await backend.signUp({ displayName: '<img src=x> Ana' });
    await member.put('/teacher-request', { school: 'Nowhere' });
    expect((await decideRequest(member, 'declined')).status).toBe(400);
    await decideRequest(member, 'declined', '<i>Unknown</i> school');

    const { html } = await letterTo(member);
    expect(html).toContain('&lt;img src=x&gt; Ana');
    expect(html).toContain('&lt;i&gt;Unknown&lt;/i&gt; school');
    expect((await userOf(member)).teacherStatus).toBe('none');

    const again = await member.put('/teacher-request', { school: 'Somewhere' });
    expect(again.body).toMatchObject({ status: 'pending', reason: null });
  });
});

describe('the CEU ledger', () => {
  test('gains a course once, with the time really played', async () => {
    const teacher = await newTeacher();
    await enrollIn(teacher, 'pair');
    await enrollIn(teacher, 'no-credit');
    for (const id of ['a', 'b']) {
      const startedAt = ago(5 * MINUTE);
      await finishLesson(teacher, id, {}, [
        sessionOf(id, { startedAt, secondsPlayed: 90 }),
      ]);
    }
    await finishLesson(teacher, 'b');

    const { serial } = (await certificatesOf(teacher)).find(
      ({ courseId }) => courseId === 'pair',
    );
    expect(await ledgerOf(teacher)).toMatchObject({
      totalHours: 1.5,
      items: [
        {
          source: 'course',
          refId: 'pair',
          hours: 1.5,
          secondsPlayed: 180,
          certificate: { serial },
        },
      ],
    });
  });

  test('gains courses finished before verification once, at the hours they then had', async () => {
    const member = await backend.signUp();
    await finishCourse(member, 'uncertified');
    await changeItem(backend, 'uncertified', { ceuHours: 30 });
    await verifyTeacher(member);
    await decideRequest(member, 'revoked', 'Lapsed');
    await verifyTeacher(member);
    expect((await ledgerOf(member)).items).toMatchObject([
      { hours: 2, certificate: null },
    ]);
  });

  test('totals courses and trainings by year and category', async () => {
    const teacher = await newTeacher();
    await enrollIn(teacher, 'pair');
    for (const id of ['a', 'b']) {
      await finishLesson(teacher, id, { completedAt: '2026-06-01T10:00:00Z' });
    }
    await attend(teacher);
    await attend(teacher, { hours: 42.25, earnedOn: '2025-12-31' });

    const { totalHours, byYear, byCategory } = await ledgerOf(teacher);
    expect(totalHours).toBe(43.75);
    expect(byYear).toEqual([
      { year: 2026, hours: 1.5 },
      { year: 2025, hours: 42.25 },
    ]);
    expect(byCategory.filter(({ hours }) => hours)).toEqual([
      { category: 'techniques', hours: 1.5 },
      { category: 'anatomy', hours: 42.25 },
    ]);
  });

  test('exports as CSV, in which a formula stays text', async () => {
    const teacher = await newTeacher({ displayName: '@SUM(1) Núñez' });
    await attend(teacher, { earnedOn: '2025-05-04' });
    await finishCourse(teacher, 'pair');
    const [{ serial, verifyUrl }] = await certificatesOf(teacher);

    const { body, headers } = await teacher.get('/ceu.csv');
    expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
    expect(Papa.parse(body, { header: true }).data).toMatchObject([
      {
        'CEU hours': '1.5',
        'Certificate serial': serial,
        'Verification link': verifyUrl,
      },
      {
        Date: '2025-05-04',
        Name: "'@SUM(1) Núñez",
        Title: `'${TRAINING.titleEn}`,
      },
    ]);
  });
});

describe('what is for teachers', () => {
  test('a verified one gets the teacher price, and only their own ledger', async () => {
    await attend(await newTeacher());
    const teacher = await newTeacher();
    expect((await teacher.get('/trainings')).body.items).toMatchObject([
      {
        id: 'yin',
        priceFull: 900,
        priceTeacher: 725,
        currency: 'EUR',
        checkoutUrl: TRAINING.checkoutUrl,
      },
    ]);
    expect((await ledgerOf(teacher)).items).toEqual([]);
    expect((await teacher.get('/ceu.csv')).body).not.toContain('\n');
  });

  test.each([
    ['never asked', () => {}],
    ['is pending', member => member.put('/teacher-request', { school: 'x' })],
    [
      'was revoked',
      async member =>
        decideRequest(await verifyTeacher(member), 'revoked', 'Lapsed'),
    ],
  ])(
    'an account that %s gets no price, link or ledger',
    async (_name, prepare) => {
      const member = await backend.signUp();
      await prepare(member);
      const { body } = await member.get('/trainings');
      expect(body.items).toMatchObject([{ priceFull: 900 }]);
      expect(JSON.stringify(body)).not.toMatch(/725|shop\.remanso/);
      expect((await member.get('/ceu')).status).toBe(403);
      expect((await member.get('/ceu.csv')).status).toBe(403);
      await expect(attend(member)).rejects.toMatchObject({
        code: 'not_a_teacher',
      });
    },
  );

  test.each([
    { checkoutUrl: 'http://shop.remanso.test/yin' },
    { checkoutUrl: 'remanso://settings' },
    { checkoutUrl: 'https://shop.remanso.test@elsewhere.test' },
    { priceTeacher: 901 },
    { currency: '€' },
    { startsOn: '2027-02-30' },
  ])('a training with %o is refused', fields => {
    expect(trainingSchema.isValidSync({ ...TRAINING, ...fields })).toBe(false);
  });
});
