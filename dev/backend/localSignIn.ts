import type { SignInAdapters } from '../../backend/src/auth/adapters';
import type { Route } from '../../backend/src/http/route';
import type { Inbox } from './inbox';

export interface LocalSignIn {
  adapters: Partial<SignInAdapters>;
  routes: Route[];
}

export const createLocalSignIn = async (
  _inbox: Inbox,
): Promise<LocalSignIn> => ({
  adapters: {},
  routes: [],
});
