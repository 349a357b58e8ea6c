import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const SCREENS = {
  welcome: 'Welcome',
  auth: 'Auth',
  onboarding: 'Onboarding',
  tabs: 'Tabs',
  home: 'Home',
  explore: 'Explore',
  library: 'Library',
  progress: 'Progress',
  teacherTab: 'TeacherTab',
  teacherHub: 'TeacherHub',
  teacherRequest: 'TeacherRequest',
  paywall: 'Paywall',
  detail: 'Detail',
  teacher: 'Teacher',
  player: 'Player',
  reader: 'Reader',
  course: 'Course',
  certificate: 'Certificate',
  playlist: 'Playlist',
  newPlaylist: 'NewPlaylist',
  editPlaylist: 'EditPlaylist',
  playlistSearch: 'PlaylistSearch',
  fit: 'Fit',
  avoided: 'Avoided',
  updates: 'Updates',
  settings: 'Settings',
} as const;

export type TabParams = {
  Home: undefined;
  Explore: undefined;
  Library:
    { tab?: 'saved' | 'playlists' | 'history' | 'certificates' } | undefined;
  Progress: undefined;
  TeacherTab: undefined;
};

export interface PlayerParams {
  id: string;
  /** Where to start, in place of the saved position. */
  startSec?: number;
  /** Play all: every item in order, `id` among them. */
  queue?: string[];
  queueName?: string;
  /** The course that it is taken as a lesson of. */
  courseId?: string;
}

export type StackParams = {
  Welcome: undefined;
  Auth: { intent?: 'trial' } | undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TeacherHub: undefined;
  TeacherRequest: undefined;
  Paywall: undefined;
  Detail: { id: string };
  Teacher: { id: string };
  Player: PlayerParams;
  Reader: { id: string; courseId?: string };
  Course: { id: string };
  Certificate: { id: string };
  Playlist: { id: string };
  NewPlaylist:
    { name?: string; theme?: string; itemIds?: string[] } | undefined;
  EditPlaylist: { id: string };
  PlaylistSearch: { id: string };
  Fit: undefined;
  Avoided: undefined;
  Updates: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
