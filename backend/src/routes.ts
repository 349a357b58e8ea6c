import { accountRoutes } from './account/routes';
import { signInRoutes } from './auth/routes';
import { catalogRoutes } from './catalog/routes';
import type { Context } from './context';
import { discoveryRoutes } from './discovery/routes';
import { healthRoutes } from './http/health';
import type { Route } from './http/route';
import { createJournalRoutes } from './journal/routes';
import { learningRoutes } from './learning/routes';
import { libraryRoutes } from './library/routes';
import { mediaRoutes } from './media/routes';
import { createMembershipRoutes } from './membership/routes';
import { practiceRoutes } from './practice/routes';
import { editorRoutes } from './publishing/routes';
import { searchRoutes } from './search/routes';
import { teachingRoutes } from './teaching/routes';
import { updatesRoutes } from './updates/routes';

/** Express tries routes in order, so the busiest come first. */
export const productRoutes = (context: Context): Route[] =>
  [
    searchRoutes,
    practiceRoutes,
    mediaRoutes,
    catalogRoutes,
    discoveryRoutes,
    healthRoutes,
    signInRoutes,
    accountRoutes,
    createMembershipRoutes,
    createJournalRoutes,
    libraryRoutes,
    learningRoutes,
    teachingRoutes,
    updatesRoutes,
    editorRoutes,
  ].flatMap(routesOf => routesOf(context));
