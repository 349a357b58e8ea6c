import { millisecondsInDay } from 'date-fns/constants';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestBackend } from '../support/backend';
import { publishItems } from '../support/catalog';
import {
  certificatesOf,
  finishCourse,
  verifyTeacher,
} from '../support/learning';
import { createOfficeRunner } from '../support/office';

const backend = await startTestBackend();
const member = await backend.signUp();
const runOffice = createOfficeRunner(backend);
afterAll(backend.close);

test('schedule hides an item until the given date', async () => {
  await publishItems(backend, [{ id: 'later' }]);
  await runOffice('schedule later --at 2999-01-01');
  expect((await member.get('/content/later')).status).toBe(404);
});

test.each([
  ['withdraw sunrize', 'No item has the id sunrize.'],
  ['trainings withdraw yan', 'No training has the id yan.'],
  ['trainings credit yan ana@remanso.test', 'No training has the id yan.'],
  [
    'trainings save yan --title-en Yan --currency EUR',
    'needs --price-full, --price-teacher, --checkout-url.',
  ],
  ['rename-certificate ABC Ana', 'No certificate has the serial ABC.'],
])(
  '“%s” fails with a message that names the cause',
  async (commandLine, message) => {
    await expect(runOffice(commandLine)).rejects.toThrow(message);
  },
);

describe('terms', () => {
  beforeAll(async () => {
    await runOffice(
      'terms save tidal --kind style --name-en Tidal --aliases marea --exclusive yes',
    );
    await publishItems(backend, [{ id: 'waves', styles: ['Tidal'] }]);
  });

  test('a new style is searchable by its alias', async () => {
    expect((await member.get('/content?q=marea')).body.items).toMatchObject([
      { id: 'waves', styles: ['tidal'] },
    ]);
  });

  test('a term that an item references cannot be withdrawn', async () => {
    await expect(runOffice('terms withdraw tidal')).rejects.toThrow(
      'still named',
    );
  });
});

describe('teacher-requests', () => {
  const createApplicant = async () => {
    const applicant = await backend.signUp();
    await applicant.put('/teacher-request', { school: 'Casa Om' });
    return applicant;
  };

  test('list prints pending requests', async () => {
    const applicant = await createApplicant();
    expect(await runOffice('teacher-requests list')).toContain(applicant.email);
  });

  test('verify matches the e-mail address case-insensitively', async () => {
    const applicant = await createApplicant();
    await runOffice('teacher-requests verify', applicant.email.toUpperCase());
    expect((await applicant.get('/me')).body.user.isTeacher).toBe(true);
  });

  test('decline stores the reason', async () => {
    const applicant = await createApplicant();
    await runOffice(
      'teacher-requests decline --reason Unlisted',
      applicant.email,
    );
    expect((await applicant.get('/teacher-request')).body).toMatchObject({
      status: 'declined',
      reason: 'Unlisted',
    });
  });

  test('revoke removes teacher status', async () => {
    const teacher = await verifyTeacher(await backend.signUp());
    await runOffice('teacher-requests revoke --reason Lapsed', teacher.email);
    expect((await teacher.get('/me')).body.user.isTeacher).toBe(false);
  });
});

describe('trainings', () => {
  let teacher;
  beforeAll(async () => {
    teacher = await verifyTeacher(await backend.signUp());
    await runOffice(
      'trainings save yin --title-en Yin --description-es Lento --price-full 900 --price-teacher 800 --currency eur --checkout-url https://remanso.test/yin --ceu-hours 30',
    );
  });

  test('save changes only the given fields', async () => {
    const [before] = (await teacher.get('/trainings')).body.items;
    await runOffice('trainings save yin --price-teacher 720,50');
    expect((await teacher.get('/trainings')).body.items).toEqual([
      { ...before, priceTeacher: 720.5 },
    ]);
  });

  test('credit adds the training’s hours to the CEU ledger', async () => {
    await runOffice('trainings credit yin', teacher.email);
    expect((await teacher.get('/ceu')).body.items).toMatchObject([
      { hours: 30 },
    ]);
  });
});

test('rename-certificate changes the name and keeps the serial', async () => {
  await publishItems(backend, [
    { id: 'lesson' },
    { id: 'course', lessons: ['lesson'] },
  ]);
  await finishCourse(member, 'course');
  const [{ serial }] = await certificatesOf(member);

  await runOffice('rename-certificate', serial, 'Marisol Vega Díaz');

  expect(await certificatesOf(member)).toMatchObject([
    { serial, name: 'Marisol Vega Díaz' },
  ]);
});

describe('grant', () => {
  const createGrantee = async () => {
    const grantee = await backend.signUp({ status: 'none' });
    await runOffice('grant --days 30', grantee.email);
    return grantee;
  };

  test('gives an annual membership for the given number of days', async () => {
    const grantee = await createGrantee();
    const { entitlement } = (await grantee.get('/me')).body;
    const remainingMs = Date.parse(entitlement.expiresAt) - Date.now();
    expect(entitlement).toMatchObject({ status: 'active', plan: 'annual' });
    expect(remainingMs / millisecondsInDay).toBeCloseTo(30);
  });

  test('--days 0 ends an existing grant', async () => {
    const grantee = await createGrantee();
    await runOffice('grant --days 0', grantee.email);
    expect((await grantee.get('/me')).body.entitlement.status).toBe('expired');
  });

  test('rejects an address without an account', async () => {
    await expect(
      runOffice('grant --days 30 nobody@remanso.test'),
    ).rejects.toThrow('No account');
  });

  test('is in the change log until the account is deleted', async () => {
    const grantee = await createGrantee();
    expect(await runOffice('log')).toContain(
      `grant  memberships  ${grantee.email}`,
    );
    await grantee.delete('/me');
    expect(await runOffice('log')).not.toContain(grantee.email);
  });
});
