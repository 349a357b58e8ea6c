import { basename } from 'node:path';
import { FIT_ROLES } from '@remanso/core/model/discovery';
import { sendCode } from '../../../backend/src/auth/codes/codes';
import { startSignIn } from '../../../backend/src/auth/signIns';
import { createEmailAddress, createSocialRequest } from '../../support/auth';
import { certificatesOf } from '../../support/learning';
import { ago, MINUTE, placeOf, sessionOf } from '../../support/practice';
import { buildTransaction } from '../../support/stores/appStoreServer';

const PHONE = '+34612345678';
const DATE = '2026-03-25';
const PLAYLIST_DETAILS = {
  name: 'Evenings',
  theme: 'Rest',
  poseTags: ['bakasana'],
};

export const clearRateLimits = backend =>
  backend.context.pool.query('delete from limits');

/** Returns a valid one-time code without delivering it. */
export const issueCode = async (backend, purpose, address) => {
  await clearRateLimits(backend);
  let issuedCode;
  await sendCode(backend.context, { purpose, address }, async code => {
    issuedCode = code;
  });
  return issuedCode;
};

/** Returns the route parameters of a signed recording or caption URL. */
export const parseMediaUrl = url => {
  const [, , token, , name, file] = new URL(url).pathname.split('/');
  return file ? { token, name, file } : { token, name };
};

const createAccountInputs = ({ backend, owner }) => {
  const buildRefreshInput = async () => {
    const { refreshToken } = await startSignIn(backend.context, owner.user.id);
    return { body: { refreshToken } };
  };
  const buildCodeProof = async purpose => {
    const email = createEmailAddress();
    return { email, code: await issueCode(backend, purpose, email) };
  };

  return {
    'POST /auth/email-code': () => ({
      body: { email: createEmailAddress(), language: 'es', channel: 'sms' },
    }),
    'POST /auth/verify': async () => ({
      body: {
        ...(await buildCodeProof('sign-in')),
        language: 'es',
        ticket: '',
      },
    }),
    'POST /auth/social': async () => ({
      body: {
        ...(await createSocialRequest(backend.nobody, 'apple')),
        authorizationCode: 'authorization-code',
        displayName: 'Ana Ruiz',
        language: 'es',
      },
    }),
    'POST /auth/refresh': buildRefreshInput,
    'POST /auth/sign-out': buildRefreshInput,
    'PATCH /me': () => ({
      body: {
        displayName: 'Ana Ruiz',
        language: 'en',
        interests: ['calm'],
        level: 'advanced',
        avoided: ['bakasana'],
        hideAvoided: true,
      },
    }),
    'DELETE /me': async () => ({ token: (await backend.signUp()).accessToken }),
    'POST /me/phone-code': async () => {
      await clearRateLimits(backend);
      return { body: { phone: PHONE } };
    },
    'PUT /me/phone': async () => ({
      body: {
        phone: PHONE,
        code: await issueCode(backend, `phone-of-${owner.user.id}`, PHONE),
      },
    }),
    'POST /delete-account': async () => ({
      body: await buildCodeProof('deletion'),
    }),
  };
};

const createCatalogInputs = async ({ owner }) => {
  const { body: item } = await owner.get('/content/flow');
  const { body: stream } = await owner.get('/content/flow/stream');
  const { body: page } = await owner.get('/content');

  return {
    'GET /content': () => ({
      query: {
        q: 'flow under 20 min',
        type: 'practice',
        style: 'yin',
        benefit: 'calm',
        teacher: item.teacherId,
        duration: '0-10',
        level: 'beginner',
        language: 'en',
        without: 'bakasana',
        fresh: true,
        facets: true,
        sort: 'shortest',
        page: 1,
        asOf: page.asOf,
      },
    }),
    'GET /suggestions': () => ({ query: { q: 'flo', language: 'es' } }),
    'GET /content/:id': () => ({ params: { id: 'flow' } }),
    'GET /cards': () => ({ query: { ids: 'flow,course' } }),
    'GET /teachers/:id': () => ({ params: { id: item.teacherId } }),
    'GET /fit': () => ({
      query: {
        minutes: 20,
        benefit: 'calm',
        swap: FIT_ROLES[0],
        keep: 'flow',
        skip: 'lesson',
      },
    }),
    'GET /for-you': () => ({ query: { hour: 7 } }),
    'GET /daily-mantra': () => ({ query: { date: DATE } }),
    'GET /content/:id/stream': () => ({
      params: { id: 'flow' },
      query: { language: 'en' },
    }),
    'GET /media/:token/recordings/:name/*file': () => ({
      params: parseMediaUrl(stream.url),
    }),
    'GET /media/:token/captions/:name': () => ({
      params: parseMediaUrl(stream.captions[0].url),
    }),
    'GET /images/:name': () => ({ params: { name: basename(item.posterUrl) } }),
  };
};

const createMembershipInputs = async ({ owner, appStore }) => {
  const transaction = buildTransaction({ appAccountToken: owner.user.authId });
  await appStore.setSubscription(transaction);
  const receiptBody = {
    store: 'apple',
    receipt: await appStore.signReceipt(transaction),
  };
  await owner.post('/entitlements/verify', receiptBody);
  const signedPayload = await appStore.signNotification(
    'SUBSCRIBED',
    transaction,
  );

  return {
    'POST /entitlements/verify': () => ({ body: receiptBody }),
    'POST /entitlements/apple-notifications': () => ({
      body: { signedPayload },
    }),
    'GET /journal': () => ({ query: { language: 'en' } }),
  };
};

const createPracticeInputs = () => ({
  'POST /practice/sync': () => ({
    body: {
      progress: [placeOf('lesson', { percent: 100, completedAt: ago(0) })],
      sessions: [
        sessionOf('lesson', {
          startedAt: ago(20 * MINUTE),
          localDate: DATE,
          deleted: false,
        }),
      ],
      saves: [{ contentId: 'lesson', saved: false, updatedAt: ago(0) }],
      goals: [
        {
          setOn: DATE,
          metric: 'minutes',
          target: 60,
          weekStartsOn: 'sun',
          updatedAt: ago(0),
        },
      ],
    },
  }),
  'GET /practice': () => ({ query: { cursor: 0 } }),
  'GET /practice/sessions': () => ({ query: { before: '2099-01-01' } }),
});

const createPlaylistInputs = ({ backend, owner }) => {
  /** Keeps repeated calls below the limit on playlists per account. */
  const deletePlaylists = () =>
    backend.context.pool.query('delete from playlists where user_id = $1', [
      owner.user.id,
    ]);
  const recreatePlaylist = async () => {
    await deletePlaylists();
    const { body } = await owner.post('/playlists', {
      name: 'Mornings',
      itemIds: ['lesson', 'mantra'],
    });
    return body.id;
  };
  const buildPlaylistInput = async body => ({
    params: { id: await recreatePlaylist() },
    body,
  });
  const buildItemInput = async body => ({
    params: { id: await recreatePlaylist(), contentId: 'lesson' },
    body,
  });

  return {
    'POST /playlists': async () => {
      await deletePlaylists();
      return { body: { ...PLAYLIST_DETAILS, itemIds: ['flow'] } };
    },
    'GET /playlists/:id': () => buildPlaylistInput(),
    'PATCH /playlists/:id': () => buildPlaylistInput(PLAYLIST_DETAILS),
    'DELETE /playlists/:id': () => buildPlaylistInput(),
    'POST /playlists/:id/items': () =>
      buildPlaylistInput({ contentId: 'flow' }),
    'PATCH /playlists/:id/items/:contentId': () => buildItemInput({ index: 1 }),
    'DELETE /playlists/:id/items/:contentId': () => buildItemInput(),
  };
};

const createLearningInputs = async ({ backend, owner }) => {
  const [{ serial }] = await certificatesOf(owner);
  return {
    'POST /courses/:id/enrollment': () => ({
      params: { id: 'course' },
      body: { timeZone: 'Europe/Madrid' },
    }),
    'GET /verify/:serial': () => ({ params: { serial } }),
    'GET /verify': () => ({ query: { serial } }),
    'PUT /teacher-request': async () => ({
      body: { school: 'Escuela del Mar', registryNumber: '12345' },
      token: (await backend.signUp()).accessToken,
    }),
  };
};

/** Returns a valid-input builder for each non-editor route that takes input. Ids belong to `fixture.owner`. */
export const createMemberInputs = async fixture => ({
  ...createAccountInputs(fixture),
  ...(await createCatalogInputs(fixture)),
  ...(await createMembershipInputs(fixture)),
  ...createPracticeInputs(),
  ...createPlaylistInputs(fixture),
  ...(await createLearningInputs(fixture)),
});
