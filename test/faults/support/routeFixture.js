import { productRoutes } from '../../../backend/src/routes';
import { startTestBackend } from '../../support/backend';
import { publishItems } from '../../support/catalog';
import {
  exerciseAccount,
  publishExerciseFixtures,
} from '../../support/exerciseAccount';
import { startAppStoreServer } from '../../support/stores/appStoreServer';
import { startGooglePlayServer } from '../../support/stores/googlePlayServer';
import { createEditorInputs } from './editorInputs';
import { createMemberInputs } from './memberInputs';
import { encodeRequest, getRouteName, sendRequest } from './rawHttp';

/** Starts a backend with both store adapters, and an `owner` account that has data in every table. */
export const startRouteFixture = async () => {
  const appStore = await startAppStoreServer();
  const googlePlay = await startGooglePlayServer();
  const stores = new Map([
    ['apple', appStore.createAdapter()],
    ['google', googlePlay.createAdapter()],
  ]);
  const backend = await startTestBackend({ adapters: { stores } });
  await publishExerciseFixtures(backend);
  await publishItems(backend, [
    { id: 'flow', captionLanguages: ['en'], benefits: ['calm'] },
    { id: 'mantra', type: 'mantra', durationSec: 60 },
  ]);
  const { member, identifiers } = await exerciseAccount(backend);
  const owner = { ...member, identifiers };
  const inputBuilders = {
    ...(await createMemberInputs({ backend, owner, appStore })),
    ...(await createEditorInputs({ backend, owner })),
  };

  return {
    backend,
    owner,
    appStore,
    routes: productRoutes(backend.context),

    /** Builds the `params`, `query`, `body` and `token` with which `route` succeeds. */
    async buildValidInput(route) {
      const buildInput = inputBuilders[getRouteName(route)];
      if (!buildInput && (route.params || route.query || route.body)) {
        throw new Error(`${getRouteName(route)} has no input builder`);
      }
      const token =
        route.access === 'editor'
          ? backend.context.settings.EDITOR_KEY
          : owner.accessToken;
      return { token, ...(await buildInput?.()) };
    },

    callRoute: (route, input) =>
      sendRequest(backend.url, encodeRequest(route, input)),

    async close() {
      await backend.close();
      appStore.close();
      googlePlay.close();
    },
  };
};
