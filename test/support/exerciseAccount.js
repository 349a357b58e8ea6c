import { randomInt, randomUUID } from 'node:crypto';
import {
  confirmPhoneNumber,
  createEmailAddress,
  createSocialRequest,
  createWrongCode,
  requestCode,
  signInWithEmail,
} from './auth';
import { publishItems } from './catalog';
import { certificatesOf, finishCourse } from './learning';
import { ago, MINUTE, sessionOf } from './practice';

/** Publishes the catalog entries that `exerciseAccount` uses. */
export const publishExerciseFixtures = async backend => {
  await publishItems(backend, [
    { id: 'lesson', type: 'meditation' },
    { id: 'course', lessons: ['lesson'], ceuHours: 1, certificate: true },
  ]);
  await backend.editor.put('/editor/trainings/yin', {
    titleEn: 'Yin, 50 hours',
    ceuHours: 50,
    ceuCategory: 'anatomy',
    priceFull: 900,
    priceTeacher: 725,
    currency: 'EUR',
    checkoutUrl: 'https://shop.remanso.test/yin',
  });
};

const requireSuccess = async request => {
  const { status, body } = await request;
  if (status >= 400) {
    throw new Error(
      `Request failed with status ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
};

const exerciseSignIn = async (member, { email, phone, subject }) => {
  await requireSuccess(confirmPhoneNumber(member, phone));
  for (const provider of ['apple', 'google']) {
    const request = await createSocialRequest(member, provider, {
      email,
      sub: subject,
      hd: 'remanso.test',
    });
    await requireSuccess(
      member.post('/auth/social', { ...request, authorizationCode: subject }),
    );
  }
  const code = createWrongCode(await requestCode(member, email));
  await member.post('/auth/verify', { email, code });
};

const exerciseMemberFeatures = async member => {
  const updatedAt = ago(0);
  await member.post('/practice/sync', {
    sessions: [sessionOf('lesson', { startedAt: ago(20 * MINUTE) })],
    saves: [{ contentId: 'lesson', saved: true, updatedAt }],
    goals: [
      {
        metric: 'sessions',
        target: 3,
        weekStartsOn: 'mon',
        setOn: updatedAt.slice(0, 10),
        updatedAt,
      },
    ],
  });
  await member.post('/playlists', { name: 'Mornings', itemIds: ['lesson'] });
  await finishCourse(member, 'course');
};

const exerciseEditorFeatures = async (
  editor,
  member,
  { email, displayName },
) => {
  const { id } = await requireSuccess(
    member.put('/teacher-request', { school: 'Escuela del Río' }),
  );
  const [{ serial }] = await certificatesOf(member);
  await requireSuccess(
    editor.patch(`/editor/teacher-requests/${id}`, { status: 'verified' }),
  );
  await requireSuccess(
    editor.patch(`/editor/certificates/${serial}`, {
      name: `Dr ${displayName}`,
    }),
  );
  await requireSuccess(editor.post('/editor/trainings/yin/credits', { email }));
  await requireSuccess(editor.post('/editor/memberships', { email, days: 30 }));
};

/** Creates an account and uses every feature that stores data. Extend it with each new user-owned table. */
export const exerciseAccount = async backend => {
  const email = createEmailAddress();
  const member = await signInWithEmail(backend, email);
  const identifiers = {
    email,
    id: member.user.id,
    authId: member.user.authId,
    phone: `+346${randomInt(10_000_000, 100_000_000)}`,
    displayName: `Marisol ${randomUUID()}`,
    subject: randomUUID(),
  };
  await member.patch('/me', { displayName: identifiers.displayName });
  await member.put('/dev/membership', { email, status: 'active' });
  await exerciseSignIn(member, identifiers);
  await exerciseMemberFeatures(member);
  await exerciseEditorFeatures(backend.editor, member, identifiers);
  return { member, identifiers };
};
