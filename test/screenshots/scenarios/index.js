import { SCREENS } from '../appModules.js';
import { ACCOUNT_SCENARIOS } from './account.js';
import { CATALOG_SCENARIOS } from './catalog.js';
import { LEARNING_SCENARIOS } from './learning.js';
import { LIBRARY_SCENARIOS } from './library.js';
import { PRACTICE_SCENARIOS } from './practice.js';

/**
 * `{[screen]: {[state]: scenario}}`, where a scenario has:
 *
 * - `path`: the URL to open, or an async function that returns it.
 * - `expected`: the key, or `[key, values]`, of a string that identifies the state.
 * - `account`: one of accounts.js, or null for none. The default is SAMPLE_MEMBER.
 * - `user`: fields that override the account's profile.
 * - `network`: 'pending', 'error' or 'offline', for every request except /me.
 * - `prepare`, `act`: steps that run before and after the app opens.
 * - `pageCount`: how many scrolled pages to capture at most. The default is 1.
 */
const SCENARIOS_BY_SCREEN = {
  ...ACCOUNT_SCENARIOS,
  ...CATALOG_SCENARIOS,
  ...PRACTICE_SCENARIOS,
  ...LIBRARY_SCENARIOS,
  ...LEARNING_SCENARIOS,
};

export const SCENARIOS = Object.entries(SCENARIOS_BY_SCREEN).flatMap(
  ([screen, states]) =>
    Object.entries(states).map(([state, scenario]) => ({
      ...scenario,
      screen,
      name: `${screen}-${state}`,
    })),
);

for (const screen of Object.values(SCREENS)) {
  if (!SCENARIOS.some(scenario => scenario.screen === screen)) {
    throw new Error(`Screen ${screen} has no scenario in test/screenshots.`);
  }
}
