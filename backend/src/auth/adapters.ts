import type { Settings } from '../settings';

export interface SignInAdapters {}

export const signInAdapters = (_settings: Settings): SignInAdapters => ({});
