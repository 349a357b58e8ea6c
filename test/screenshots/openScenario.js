import { expect, openAs, signUp, test as base } from '../support/browser.js';
import { controlPlayback } from '../support/playback.js';
import { SAMPLE_MEMBER } from './accounts.js';
import { createI18n } from './appModules.js';
import { simulateFontScale } from './fontScale.js';

const NETWORK_HANDLERS = {
  pending: () => {},
  error: route =>
    route.fulfill({ status: 500, json: { error: { code: 'internal' } } }),
  offline: route => route.abort('internetdisconnected'),
};

/** Overrides fields of a GET response without changing the backend's data. */
const overrideResponse = (page, path, transform) =>
  page.route(
    url => url.pathname === `/api${path}`,
    async route => {
      if (route.request().method() !== 'GET') {
        return route.fallback();
      }
      const response = await route.fetch();
      await route.fulfill({ response, json: transform(await response.json()) });
    },
  );

/** The argument of a scenario's `path`, `prepare` and `act` functions. */
const createDriver = (page, client, t) => ({
  page,
  client,
  t,
  press: (key, { role = 'button', ...values } = {}) =>
    page
      .getByRole(role, { name: t(key, values) })
      .first()
      .click(),
  fill: (key, text) => page.getByLabel(t(key), { exact: true }).fill(text),
  override: (path, transform) => overrideResponse(page, path, transform),
});

const openScenario = async (page, language, scenario) => {
  const { account = SAMPLE_MEMBER, path, network, prepare, act } = scenario;
  const { t } = createI18n(language);
  const client = account && (await signUp(account));
  const driver = createDriver(page, client, t);

  await controlPlayback(page);
  if (network) {
    await page.route(/\/api\/(?!health)/, NETWORK_HANDLERS[network]);
  }
  await driver.override('/me', body => ({
    ...body,
    user: { ...body.user, language, ...scenario.user },
  }));
  await prepare?.(driver);

  const url = typeof path === 'function' ? await path(driver) : path;
  await (client ? openAs(page, client, url) : page.goto(url));
  await act?.(driver);

  const text = t(...[scenario.expected].flat());
  await expect(
    page
      .getByText(text)
      .or(page.getByLabel(text))
      .filter({ visible: true })
      .first(),
  ).toBeVisible();

  if (scenario.expected !== 'common.loading') {
    await expect(
      page.getByRole('progressbar', { name: t('common.loading') }).first(),
    ).not.toBeInViewport();
  }
  await page.evaluate(() => document.fonts.ready);
  if (network === 'offline') {
    await page.context().setOffline(true);
  }
};

/** Adds the `fontScale` option, and a fixture that brings the app to a scenario's state. */
export const test = base.extend({
  fontScale: [1, { option: true }],
  reducedMotion: 'reduce',
  // Opening a browser window costs more than most scenarios do.
  reuseContext: true,
  async openScenario({ page, locale, fontScale }, provide) {
    if (fontScale !== 1) {
      await simulateFontScale(page, fontScale);
    }
    const { language } = new Intl.Locale(locale);
    await provide(scenario => openScenario(page, language, scenario));
    await page.context().setOffline(false);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
