import { SHOWCASE } from '../../../dev/sample/showcase';
import {
  certificatesOf,
  decideRequest,
  enrollIn,
  finishCourse,
  finishLesson,
  verifyTeacher,
} from '../../support/learning.js';
import { NEW_MEMBER, NON_MEMBER, SAMPLE_TEACHER } from '../accounts.js';
import { createNetworkStates, UNKNOWN_UUID } from './networkStates.js';

const { challenge, longArticle, twoMinutesOfStillness } = SHOWCASE;
const CHALLENGE_PATH = `/courses/${challenge.id}`;
const ARTICLE_PATH = `/articles/${longArticle.id}`;

const teacherTab = { account: SAMPLE_TEACHER, path: '/teach' };
const trainings = {
  ...teacherTab,
  act: ({ press }) => press('teaching.tabs.trainings', { role: 'tab' }),
};
const teacherRequest = { account: NEW_MEMBER, path: '/teacher-request' };

const submitRequest = ({ client }) =>
  client.put('/teacher-request', { school: 'Escuela del Río' });

export const LEARNING_SCENARIOS = {
  Course: {
    full: { path: CHALLENGE_PATH, expected: 'learning.enroll' },
    enrolled: {
      account: NEW_MEMBER,
      path: CHALLENGE_PATH,
      async prepare({ client }) {
        const { body } = await enrollIn(client, challenge.id);
        await finishLesson(client, body.course.lessonIds[0]);
      },
      expected: 'learning.progress',
      pageCount: 4,
    },
    completed: {
      account: NEW_MEMBER,
      path: `/courses/${twoMinutesOfStillness.id}`,
      prepare: ({ client }) => finishCourse(client, twoMinutesOfStillness.id),
      expected: 'learning.certificate.view',
    },
    locked: {
      account: NON_MEMBER,
      path: CHALLENGE_PATH,
      expected: 'learning.unlock',
    },
    ...createNetworkStates({ path: CHALLENGE_PATH }),
  },
  Reader: {
    full: {
      account: NEW_MEMBER,
      path: ARTICLE_PATH,
      expected: 'learning.reader.progress',
      pageCount: 2,
    },
    locked: {
      account: NON_MEMBER,
      path: ARTICLE_PATH,
      expected: 'learning.unlock',
    },
    ...createNetworkStates({ path: ARTICLE_PATH }),
  },
  Certificate: {
    full: {
      async path({ client }) {
        const [certificate] = await certificatesOf(client);
        return `/certificates/${certificate.id}`;
      },
      expected: 'learning.certificate.share',
    },
    ...createNetworkStates({ path: `/certificates/${UNKNOWN_UUID}` }),
  },
  TeacherTab: {
    ledger: { ...teacherTab, expected: 'teaching.ledger.total', pageCount: 3 },
    trainings: { ...trainings, expected: 'teaching.trainings.buy' },
    'ledger-empty': {
      account: NEW_MEMBER,
      path: '/teach',
      prepare: ({ client }) => verifyTeacher(client),
      expected: 'teaching.ledger.emptyTitle',
    },
    'trainings-empty': {
      ...trainings,
      prepare: ({ override }) => override('/trainings', () => ({ items: [] })),
      expected: 'teaching.trainings.emptyTitle',
    },
    ...createNetworkStates(teacherTab),
  },
  TeacherHub: {
    full: {
      account: SAMPLE_TEACHER,
      path: '/teacher-hub',
      expected: 'teaching.ledger.total',
    },
  },
  TeacherRequest: {
    form: {
      ...teacherRequest,
      expected: 'teaching.request.send',
      pageCount: 2,
    },
    pending: {
      ...teacherRequest,
      prepare: submitRequest,
      expected: 'teaching.status.pending',
    },
    declined: {
      ...teacherRequest,
      async prepare({ client }) {
        await submitRequest({ client });
        await decideRequest(client, 'declined', 'The school is not listed.');
      },
      expected: ['teaching.request.declined', { reason: '' }],
    },
    verified: {
      ...teacherRequest,
      account: SAMPLE_TEACHER,
      expected: 'teaching.request.openHub',
    },
  },
};
