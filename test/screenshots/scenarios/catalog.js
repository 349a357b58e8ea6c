import { SHOWCASE } from '../../../dev/sample/showcase';
import { placeOf } from '../../support/practice.js';
import { NEW_MEMBER, NON_MEMBER, SAMPLE_EXPIRED_MEMBER } from '../accounts.js';
import { waitUntilRendered } from '../rendering.js';
import { createNetworkStates } from './networkStates.js';

const CLASS_ID = SHOWCASE.sunriseStandingFlow.id;
const CLASS_PATH = `/classes/${CLASS_ID}`;

const createSearch = text => ({
  path: '/explore',
  async act({ page, fill }) {
    await fill('explore.search', text);
    await page.keyboard.press('Enter');
  },
});

const getTeacherPath = async ({ client }) => {
  const { body } = await client.get(`/content/${CLASS_ID}`);
  return `/teachers/${body.teacherId}`;
};

export const CATALOG_SCENARIOS = {
  Tabs: {
    error: {
      path: '/home',
      prepare: ({ page }) => page.route('**/api/me', route => route.abort()),
      expected: 'common.offline',
    },
    crash: {
      path: '/home',
      async prepare({ page, override }) {
        // React logs the intentional render error.
        await page.addInitScript(() => {
          console.error = () => {};
        });
        await override('/for-you', () => ({ items: [{}] }));
      },
      expected: 'common.crash.title',
    },
  },
  Home: {
    full: { path: '/home', expected: 'home.learning', pageCount: 4 },
    empty: { account: NON_MEMBER, path: '/home', expected: 'home.fresh' },
    expired: {
      account: SAMPLE_EXPIRED_MEMBER,
      path: '/home',
      expected: 'home.rejoin',
    },
    menu: {
      path: '/home',
      act: ({ press }) => press('home.options', { title: '' }),
      expected: 'catalog.startOver',
    },
    cached: {
      path: '/home',
      async act({ page, t }) {
        await page.getByText(t('home.learning')).waitFor();
        await page.getByText(t('home.mantra')).waitFor();
        await waitUntilRendered(page);
        await page.context().setOffline(true);
      },
      expected: 'common.offlineBanner',
    },
    ...createNetworkStates({ path: '/home' }),
  },
  Explore: {
    browse: { path: '/explore', expected: 'explore.byStyle', pageCount: 5 },
    suggestions: {
      path: '/explore',
      act: ({ fill }) => fill('explore.search', 'vin'),
      expected: 'explore.suggestions',
    },
    results: { ...createSearch('20 min yin'), expected: 'explore.sortBy' },
    empty: { ...createSearch('zzzz'), expected: 'explore.noMatches' },
    filters: {
      path: '/explore',
      act: ({ press }) => press('explore.filters'),
      expected: 'explore.clearFilters',
      pageCount: 3,
    },
    sort: {
      path: '/explore',
      async act({ press }) {
        await press('catalog.benefits.calm');
        await press('explore.sortBy');
      },
      expected: 'explore.sorts.longest',
    },
    ...createNetworkStates(createSearch('yin')),
  },
  Detail: {
    full: { path: CLASS_PATH, expected: 'catalog.poses', pageCount: 3 },
    resume: {
      account: NEW_MEMBER,
      user: { avoided: ['adho-mukha-svanasana'] },
      path: CLASS_PATH,
      prepare: ({ client }) =>
        client.post('/practice/sync', { progress: [placeOf(CLASS_ID)] }),
      expected: 'catalog.startOver',
    },
    locked: {
      account: NON_MEMBER,
      path: `/classes/${SHOWCASE.longPractice.id}`,
      expected: 'catalog.lockedNote',
    },
    playlists: {
      path: CLASS_PATH,
      act: ({ press }) => press('library.addToPlaylist'),
      expected: 'library.newPlaylist',
    },
    missing: { path: '/classes/unknown', expected: 'errors.not_found' },
    ...createNetworkStates({ path: CLASS_PATH }),
  },
  Teacher: {
    full: { path: getTeacherPath, expected: 'catalog.save' },
    ...createNetworkStates({ path: getTeacherPath }),
  },
  Fit: {
    full: { path: '/fit', expected: 'library.saveAsPlaylist', pageCount: 2 },
    empty: {
      path: '/fit',
      prepare: ({ override }) =>
        override('/fit', plan => ({ ...plan, parts: [] })),
      expected: 'home.fit.none',
    },
    ...createNetworkStates({ path: '/fit' }),
  },
  Avoided: {
    full: {
      user: { avoided: ['balasana', 'adho-mukha-svanasana'] },
      path: '/poses-to-avoid',
      expected: 'common.remove',
      pageCount: 2,
    },
    search: {
      path: '/poses-to-avoid',
      act: ({ fill }) => fill('explore.avoided.search', 'vira'),
      expected: 'common.clearSearch',
    },
    ...createNetworkStates({ path: '/poses-to-avoid' }),
  },
  Updates: {
    full: { path: '/updates', expected: 'catalog.save', pageCount: 2 },
    empty: {
      path: '/updates',
      prepare: ({ override }) => override('/updates', () => ({ items: [] })),
      expected: 'learning.updates.emptyTitle',
    },
    ...createNetworkStates({ path: '/updates' }),
  },
};
