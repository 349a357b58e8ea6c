import { randomUUID } from 'node:crypto';
import { certificatesOf } from '../../support/learning';
import { sendRequest } from './rawHttp';

const TIMESTAMP = '2026-03-25T09:30:00Z';
const CAPTIONS = Buffer.from('WEBVTT\n\n00:00.000 --> 00:05.000\nExhale.\n');
const TEACHER = {
  id: 'noor',
  name: 'Noor Haddad',
  bioEn: 'Teaches yin.',
  bioEs: 'Enseña yin.',
  photo: null,
};
const TERM = {
  id: 'kite',
  kind: 'pose',
  nameEn: 'Kite',
  nameEs: 'Cometa',
  sanskrit: 'Patangasana',
  aliases: ['Glider'],
  families: [],
  exclusive: false,
};
const NOTICE = {
  titleEn: 'Spring',
  titleEs: 'Primavera',
  bodyEn: 'New classes.',
  bodyEs: 'Clases nuevas.',
  publishedAt: TIMESTAMP,
  contentIds: ['flow'],
  teacherIds: ['lucia-ferrer'],
};
const TRAINING = {
  titleEn: 'Nidra',
  titleEs: 'Nidra',
  descriptionEn: 'A weekend.',
  descriptionEs: 'Un fin de semana.',
  place: 'Sevilla',
  startsOn: '2027-05-01',
  ceuHours: 20,
  ceuCategory: 'anatomy',
  priceFull: 400,
  priceTeacher: 300,
  currency: 'EUR',
  checkoutUrl: 'https://shop.remanso.test/nidra',
  buyHiddenOn: ['ios'],
};

const buildItems = ({ mediaEn, captionsEn }) => [
  {
    id: 'sunrise',
    type: 'practice',
    titleEn: 'Sunrise',
    titleEs: 'Amanecer',
    descriptionEn: 'A gentle start.',
    teacher: 'Lucía Ferrer',
    styles: ['yin'],
    benefits: ['calm'],
    level: 'beginner',
    poster: null,
    mediaEn,
    captionsEn,
    timelineEn: [{ pose: 'bakasana', startSec: 30 }],
    isFree: true,
    publishedAt: TIMESTAMP,
    withdrawn: false,
  },
  { id: 'essay', type: 'article', titleEn: 'Essay', bodyEn: '<p>Rest.</p>' },
  {
    id: 'series',
    type: 'course',
    titleEn: 'Series',
    lessons: ['sunrise', 'essay'],
    ceuHours: 2,
    ceuCategory: 'anatomy',
    certificate: true,
  },
];

/** Uploads `files`, a map of relative path to content, and returns the upload's id. */
export const uploadFiles = async (backend, files) => {
  const uploadId = randomUUID();
  for (const [filePath, payload] of Object.entries(files)) {
    await sendRequest(backend.url, {
      method: 'put',
      path: `/editor/uploads/${uploadId}/${filePath}`,
      headers: {
        authorization: `Bearer ${backend.context.settings.EDITOR_KEY}`,
      },
      payload,
    });
  }
  return uploadId;
};

/** Returns a valid-input builder for each editor route that takes input. */
export const createEditorInputs = async ({ backend, owner }) => {
  const { editor } = backend;
  const { email } = owner.user;
  const { body: item } = await editor.get('/editor/items/flow');
  const { body: teacherRequest } = await owner.get('/teacher-request');
  const [{ serial }] = await certificatesOf(owner);

  return {
    'POST /editor/catalog': () => ({
      body: {
        items: buildItems(item),
        teachers: [TEACHER],
        terms: [TERM],
        dryRun: false,
        media: [{ key: 'pending', kind: 'video', durationSec: 600 }],
      },
    }),
    'GET /editor/items': () => ({ query: { after: 'course' } }),
    'GET /editor/items/:id': () => ({ params: { id: 'flow' } }),
    'DELETE /editor/teachers/:id': async () => {
      await editor.post('/editor/catalog', { teachers: [TEACHER] });
      return { params: { id: TEACHER.id } };
    },
    'DELETE /editor/terms/:id': async () => {
      await editor.post('/editor/catalog', { terms: [TERM] });
      return { params: { id: TERM.id } };
    },
    'POST /editor/media/lookup': () => ({ body: { keys: [item.mediaEn] } }),
    'PUT /editor/uploads/:id/*path': () => ({
      params: { id: randomUUID(), path: 'flow.vtt' },
      body: CAPTIONS,
    }),
    'POST /editor/uploads/:id': async () => ({
      params: { id: await uploadFiles(backend, { 'flow.vtt': CAPTIONS }) },
      body: { use: 'captions' },
    }),
    'PUT /editor/notices/:id': () => ({
      params: { id: 'spring' },
      body: NOTICE,
    }),
    'DELETE /editor/notices/:id': async () => {
      await editor.put('/editor/notices/winter', NOTICE);
      return { params: { id: 'winter' } };
    },
    'PUT /editor/trainings/:id': () => ({
      params: { id: 'nidra' },
      body: TRAINING,
    }),
    'DELETE /editor/trainings/:id': () => ({ params: { id: 'yin' } }),
    'POST /editor/trainings/:id/credits': () => ({
      params: { id: 'yin' },
      body: { email, hours: 10, earnedOn: '2026-03-25' },
    }),
    'GET /editor/teacher-requests': () => ({ query: { status: 'verified' } }),
    'PATCH /editor/teacher-requests/:id': async () => {
      const { id } = teacherRequest;
      await editor.patch(`/editor/teacher-requests/${id}`, {
        status: 'verified',
      });
      return { params: { id }, body: { status: 'revoked', reason: 'Lapsed.' } };
    },
    'PATCH /editor/certificates/:serial': () => ({
      params: { serial },
      body: { name: 'Ana Ruiz' },
    }),
    'POST /editor/memberships': () => ({
      body: { email, days: 30, plan: 'annual' },
    }),
    'GET /editor/changes': () => ({ query: { before: 1000 } }),
  };
};
