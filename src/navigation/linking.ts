import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './screens';

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['remanso://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Auth: 'sign-in',
      Onboarding: 'onboarding',
      Tabs: {
        screens: {
          Home: 'home',
          Explore: 'explore',
          Library: 'library',
          Progress: 'progress',
          TeacherTab: 'teach',
        },
      },
      TeacherHub: 'teacher-hub',
      TeacherRequest: 'teacher-request',
      Paywall: 'membership',
      Detail: 'classes/:id',
      Teacher: 'teachers/:id',
      Player: {
        path: 'play/:id',
        parse: { startSec: Number, queue: ids => ids.split(',') },
        stringify: { queue: (ids: string[]) => ids.join() },
      },
      Reader: 'articles/:id',
      Course: 'courses/:id',
      Certificate: 'certificates/:id',
      Playlist: 'playlists/:id',
      NewPlaylist: {
        path: 'playlists/new',
        parse: { itemIds: ids => ids.split(',') },
        stringify: { itemIds: (ids: string[]) => ids.join() },
      },
      EditPlaylist: 'playlists/:id/edit',
      PlaylistSearch: 'playlists/:id/add',
      Fit: 'fit',
      Avoided: 'poses-to-avoid',
      Updates: 'updates',
      Settings: 'settings',
    },
  },
};
