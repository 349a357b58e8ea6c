import { omit } from 'lodash-es';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { exportData } from '../../backend/src/account/dataExport';
import { createEmailAddress, createSocialRequest } from '../support/auth';
import { publishItems } from '../support/catalog';
import { clientOf } from '../support/client';
import { verifyTeacher } from '../support/learning';
import { sessionOf } from '../support/practice';
import {
  clearRateLimits,
  issueCode,
  parseMediaUrl,
} from './support/memberInputs';
import { getRouteName, sendRequest } from './support/rawHttp';
import { startRouteFixture } from './support/routeFixture';

const { backend, owner, routes, buildValidInput, callRoute, close } =
  await startRouteFixture();
afterAll(close);

const PUBLIC = { anonymous: 200, member: 200, expired: 200, deleted: 200 };
// The catalog is the same for every account, so its routes check only the token's signature.
const CATALOG = { anonymous: 401, member: 200, expired: 200, deleted: 200 };
const OWN_DATA = { anonymous: 401, member: 200, expired: 200, deleted: 401 };
const PAID = { anonymous: 401, member: 200, expired: 403, deleted: 401 };
const expectForAccounts = status => ({
  ...OWN_DATA,
  member: status,
  expired: status,
});
const expectForAll = status => ({
  anonymous: status,
  member: status,
  expired: status,
  deleted: status,
});
const EDITOR_ONLY = expectForAll(401);

/** The status that each caller gets for a request that has the owner's ids. */
const EXPECTED_STATUSES = {
  'GET /auth/methods': PUBLIC,
  'POST /auth/email-code': PUBLIC,
  'POST /auth/verify': expectForAll(400),
  'POST /auth/nonce': PUBLIC,
  'POST /auth/social': expectForAll(409),
  'POST /auth/refresh': expectForAll(401),
  'POST /auth/sign-out': expectForAll(401),
  'GET /me': OWN_DATA,
  'PATCH /me': OWN_DATA,
  'DELETE /me': expectForAccounts(204),
  'GET /me/export': OWN_DATA,
  'POST /me/phone-code': OWN_DATA,
  'PUT /me/phone': expectForAccounts(400),
  'DELETE /me/phone': OWN_DATA,
  'GET /delete-account': PUBLIC,
  'POST /delete-account': expectForAll(400),

  'GET /content': CATALOG,
  'GET /suggestions': CATALOG,
  'GET /content/:id': OWN_DATA,
  'GET /cards': CATALOG,
  'GET /vocabulary': CATALOG,
  'GET /teachers': CATALOG,
  'GET /teachers/:id': CATALOG,
  'GET /fit': OWN_DATA,
  'GET /for-you': OWN_DATA,
  'GET /daily-mantra': CATALOG,
  'GET /updates': CATALOG,
  'GET /content/:id/stream': PAID,
  'GET /media/:token/recordings/:name/*file': expectForAll(403),
  'GET /media/:token/captions/:name': expectForAll(403),
  'GET /images/:name': PUBLIC,

  'POST /entitlements/verify': expectForAccounts(409),
  'POST /entitlements/apple-notifications': expectForAll(204),
  'GET /legal': PUBLIC,
  'GET /journal': PAID,
  'GET /health': PUBLIC,

  'POST /practice/sync': OWN_DATA,
  'GET /practice': OWN_DATA,
  'GET /practice/sessions': OWN_DATA,

  'GET /playlists': OWN_DATA,
  'POST /playlists': expectForAccounts(201),
  'GET /playlists/:id': expectForAccounts(404),
  'PATCH /playlists/:id': expectForAccounts(404),
  // Deletion is idempotent, so another account's id is a no-op.
  'DELETE /playlists/:id': expectForAccounts(204),
  'POST /playlists/:id/items': expectForAccounts(404),
  'PATCH /playlists/:id/items/:contentId': expectForAccounts(404),
  'DELETE /playlists/:id/items/:contentId': expectForAccounts(404),

  'POST /courses/:id/enrollment': PAID,
  'GET /enrollments': OWN_DATA,
  'GET /certificates': OWN_DATA,
  'GET /verify/:serial': PUBLIC,
  'GET /verify': PUBLIC,
  'GET /teacher-request': OWN_DATA,
  'PUT /teacher-request': OWN_DATA,
  'GET /ceu': expectForAccounts(403),
  'GET /ceu.csv': expectForAccounts(403),
  'GET /trainings': OWN_DATA,

  'POST /editor/catalog': EDITOR_ONLY,
  'GET /editor/items': EDITOR_ONLY,
  'GET /editor/items/:id': EDITOR_ONLY,
  'GET /editor/teachers': EDITOR_ONLY,
  'DELETE /editor/teachers/:id': EDITOR_ONLY,
  'GET /editor/terms': EDITOR_ONLY,
  'DELETE /editor/terms/:id': EDITOR_ONLY,
  'PUT /editor/uploads/:id/*path': EDITOR_ONLY,
  'POST /editor/uploads/:id': EDITOR_ONLY,
  'POST /editor/media/lookup': EDITOR_ONLY,
  'GET /editor/notices': EDITOR_ONLY,
  'PUT /editor/notices/:id': EDITOR_ONLY,
  'DELETE /editor/notices/:id': EDITOR_ONLY,
  'GET /editor/trainings': EDITOR_ONLY,
  'PUT /editor/trainings/:id': EDITOR_ONLY,
  'DELETE /editor/trainings/:id': EDITOR_ONLY,
  'POST /editor/trainings/:id/credits': EDITOR_ONLY,
  'GET /editor/teacher-requests': EDITOR_ONLY,
  'PATCH /editor/teacher-requests/:id': EDITOR_ONLY,
  'PATCH /editor/certificates/:serial': EDITOR_ONLY,
  'POST /editor/memberships': EDITOR_ONLY,
  'GET /editor/changes': EDITOR_ONLY,
};

/** The owner's identifiers that a response may contain. */
const DISCLOSED_IDENTIFIERS = {
  // These echo the address in the request.
  'POST /auth/social': ['email'],
  'POST /delete-account': ['email'],
  // Anyone who has a certificate's serial can confirm its name.
  'GET /verify/:serial': ['displayName'],
  'GET /verify': ['displayName'],
};

const buildForeignCodeInput = async purpose => ({
  body: {
    email: owner.user.email,
    code: await issueCode(backend, purpose, createEmailAddress()),
  },
});

/** Keeps the header and claims of `jwt`, with a signature of the right length. */
const forgeSignature = jwt => jwt.replace(/[^.]+$/, 'A'.repeat(43));

const buildForgedRefreshInput = ({ body }) => ({
  body: { refreshToken: forgeSignature(body.refreshToken) },
});

const buildForgedMediaInput = ({ params }) => ({
  params: { ...params, token: forgeSignature(params.token) },
});

/** The valid input of these routes is itself a credential, so it is replaced by one that a stranger can build. */
const FORGED_INPUTS = {
  'POST /auth/verify': () => buildForeignCodeInput('sign-in'),
  'POST /delete-account': () => buildForeignCodeInput('deletion'),
  'POST /auth/social': async () => ({
    body: await createSocialRequest(backend.nobody, 'apple', {
      email: owner.user.email,
      email_verified: false,
    }),
  }),
  'POST /auth/refresh': buildForgedRefreshInput,
  'POST /auth/sign-out': buildForgedRefreshInput,
  'GET /media/:token/recordings/:name/*file': buildForgedMediaInput,
  'GET /media/:token/captions/:name': buildForgedMediaInput,
};

const CALLER_FACTORIES = {
  anonymous: () => backend.nobody,
  member: () => backend.signUp({ plan: 'annual' }),
  expired: () => backend.signUp({ plan: 'annual', status: 'expired' }),
  async deleted() {
    const account = await backend.signUp({ plan: 'annual' });
    await account.delete('/me');
    return account;
  },
};

const exportOwnerData = () => exportData(backend.context.db, owner.user.id);

test('every route has expected statuses', () => {
  expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(
    routes.map(getRouteName).sort(),
  );
});

describe.each(routes.map(route => [getRouteName(route), route]))(
  '%s',
  (routeName, route) => {
    const statuses = {};
    let responseTexts = '';
    let requestIds;
    let initialOwnerData;

    beforeAll(async () => {
      const validInput = await buildValidInput(route);
      requestIds = Object.values(validInput.params ?? {});
      initialOwnerData = await exportOwnerData();
      for (const [callerName, createCaller] of Object.entries(
        CALLER_FACTORIES,
      )) {
        await clearRateLimits(backend);
        const { accessToken } = await createCaller();
        const input =
          (await FORGED_INPUTS[routeName]?.(validInput)) ?? validInput;
        const response = await callRoute(route, {
          ...input,
          token: accessToken,
        });
        statuses[callerName] = response.status;
        responseTexts += response.text;
      }
    });

    test('returns the expected status to each caller', () => {
      expect(statuses).toEqual(EXPECTED_STATUSES[routeName]);
    });

    test('discloses none of the owner’s identifiers', () => {
      const identifiers = omit(
        owner.identifiers,
        DISCLOSED_IDENTIFIERS[routeName],
      );
      const rowIds = Object.values(initialOwnerData)
        .flat()
        .map(row => row.id)
        .filter(id => typeof id === 'string' && !requestIds.includes(id));
      expect(
        [...Object.values(identifiers), ...rowIds].filter(value =>
          responseTexts.includes(value),
        ),
      ).toEqual([]);
    });

    test('changes none of the owner’s data', async () => {
      expect(await exportOwnerData()).toEqual(initialOwnerData);
    });
  },
);

test('a sync with the owner’s session id and user id does not change that session', async () => {
  const initialOwnerData = await exportOwnerData();
  const [{ id }] = initialOwnerData.practice_sessions;
  const member = await backend.signUp();

  const { body } = await member.post('/practice/sync', {
    sessions: [
      sessionOf('lesson', { id, userId: owner.user.id, deleted: true }),
    ],
  });

  expect(body.sessions).toEqual([{ status: 'accepted' }]);
  expect(await exportOwnerData()).toEqual(initialOwnerData);
});

test('another verified teacher’s CEU ledger has none of the owner’s entries', async () => {
  const teacher = await verifyTeacher(await backend.signUp());
  expect((await teacher.get('/ceu')).body.items).toEqual([]);
});

describe('a media token', () => {
  let own;
  let other;

  const getMediaParams = async contentId => {
    const { body } = await owner.get(`/content/${contentId}/stream`);
    return {
      recording: parseMediaUrl(body.url),
      captions: parseMediaUrl(body.captions[0].url),
    };
  };
  const getStatus = async (token, assetPath) => {
    const path = `/media/${token}/${assetPath}`;
    return (await sendRequest(backend.url, { path })).status;
  };

  beforeAll(async () => {
    await publishItems(backend, [
      { id: 'other', durationSec: 900, captionLanguages: ['es'] },
    ]);
    own = await getMediaParams('flow');
    other = await getMediaParams('other');
  });

  test('opens its own recording', async () => {
    const { token, name, file } = own.recording;
    expect(await getStatus(token, `recordings/${name}/${file}`)).toBe(200);
  });

  test.each(['recording', 'captions'])(
    'for %s does not open another item’s recording',
    async kind => {
      const { name, file } = other.recording;
      expect(
        await getStatus(own[kind].token, `recordings/${name}/${file}`),
      ).toBe(403);
    },
  );

  test.each(['recording', 'captions'])(
    'for %s does not open another item’s captions',
    async kind => {
      expect(
        await getStatus(own[kind].token, `captions/${other.captions.name}`),
      ).toBe(403);
    },
  );

  test.each(['../', '..%2F', '%2E%2E/', '..%5C', '%252E%252E/', './/../'])(
    'does not reach another recording through "%s"',
    async parentSegment => {
      const { token, name } = own.recording;
      const assetPath = `recordings/${name}/${parentSegment}${other.recording.name}/${other.recording.file}`;
      expect(await getStatus(token, assetPath)).toBe(404);
    },
  );

  test('is not an access token', async () => {
    const client = clientOf(backend.url, own.recording.token);
    expect((await client.get('/content')).status).toBe(401);
  });
});
