import { SHOWCASE } from '../../../dev/sample/showcase';
import { NEW_MEMBER, SAMPLE_TEACHER } from '../accounts.js';
import { createNetworkStates, UNKNOWN_UUID } from './networkStates.js';

const getPlaylistPath = async ({ client }) => {
  const { body } = await client.get('/playlists');
  return `/playlists/${body.items[0].id}`;
};

const createEmptyTab = (tab, expected) => ({
  account: NEW_MEMBER,
  path: `/library?tab=${tab}`,
  expected,
});

export const LIBRARY_SCENARIOS = {
  Library: {
    saved: { path: '/library', expected: 'catalog.unsave' },
    playlists: {
      path: '/library?tab=playlists',
      expected: 'library.newPlaylist',
    },
    history: {
      path: '/library?tab=history',
      expected: 'common.delete',
    },
    certificates: {
      account: SAMPLE_TEACHER,
      path: '/library?tab=certificates',
      expected: 'library.tabs.certificates',
    },
    'saved-empty': createEmptyTab('saved', 'practice.saved.empty'),
    'playlists-empty': createEmptyTab('playlists', 'library.noPlaylists'),
    'history-empty': createEmptyTab('history', 'practice.history.empty'),
    'certificates-empty': createEmptyTab(
      'certificates',
      'learning.certificate.emptyTitle',
    ),
    'history-delete': {
      path: '/library?tab=history',
      act: ({ page, t }) => page.getByLabel(t('common.delete')).first().click(),
      expected: 'practice.history.deleteTitle',
    },
    ...createNetworkStates({ path: '/library' }),
  },
  Playlist: {
    full: { path: getPlaylistPath, expected: 'library.playAll', pageCount: 2 },
    empty: {
      account: NEW_MEMBER,
      async path({ client }) {
        const { body } = await client.post('/playlists', {
          name: 'Slow Sunday mornings with the windows open and the tea still',
        });
        return `/playlists/${body.id}`;
      },
      expected: 'library.noItems',
    },
    menu: {
      path: getPlaylistPath,
      act: ({ press }) => press('library.itemOptions', { title: '' }),
      expected: 'library.actions.remove',
    },
    toast: {
      account: NEW_MEMBER,
      async path({ client }) {
        const { body } = await client.post('/playlists', {
          name: 'Rest',
          itemIds: [SHOWCASE.deepRest.id, SHOWCASE.stillness1.id],
        });
        return `/playlists/${body.id}`;
      },
      async act({ page, press }) {
        // axe would report low contrast if it ran while the toast fades.
        await page.addStyleTag({
          content: ':has([role=alert]) { opacity: 1 !important }',
        });
        await press('library.itemOptions', { title: '' });
        await press('library.actions.remove');
      },
      expected: 'library.removed',
    },
    delete: {
      path: getPlaylistPath,
      act: ({ press }) => press('library.deletePlaylist'),
      expected: 'library.deleteTitle',
    },
    ...createNetworkStates({ path: `/playlists/${UNKNOWN_UUID}` }),
  },
  NewPlaylist: {
    empty: { path: '/playlists/new', expected: 'library.form.create' },
    invalid: {
      path: '/playlists/new',
      act: ({ press }) => press('library.form.create'),
      expected: ['library.form.nameInvalid', { max: 60 }],
    },
    discard: {
      path: '/playlists/new',
      async act({ fill, press }) {
        await fill('library.form.name', 'Yin');
        await press('common.back');
      },
      expected: 'common.discardTitle',
    },
  },
  EditPlaylist: {
    full: {
      path: async driver => `${await getPlaylistPath(driver)}/edit`,
      expected: 'library.form.poses',
    },
  },
  PlaylistSearch: {
    full: {
      path: async driver => `${await getPlaylistPath(driver)}/add`,
      expected: 'library.searchLabel',
    },
  },
};
