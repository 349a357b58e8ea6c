import { expect, test as base } from '@playwright/test';
import { clientOf } from './client.js';

const { TEST_APP_URL, TEST_BACKEND_URL, TEST_DESK_URL, TEST_EDITOR_KEY } =
  process.env;

export { expect };
export const nobody = clientOf(TEST_BACKEND_URL);
export const editor = clientOf(TEST_BACKEND_URL, TEST_EDITOR_KEY);

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const getButton = (page, name) => page.getByRole('button', { name });

/** An account past Onboarding, and a client that calls as it. */
export const signUp = async (options = {}) => {
  const reply = await fetch(TEST_DESK_URL, {
    method: 'POST',
    body: JSON.stringify(options),
  });
  const account = await reply.json();
  return { ...account, ...clientOf(TEST_BACKEND_URL, account.accessToken) };
};

/** Stores what signing in would, then opens the app at `path`. */
export const openAs = async (
  page,
  { id, accessToken, refreshToken },
  path = '/home',
) => {
  await page.goto('/api/health');
  await page.evaluate(
    ([userId, tokens]) =>
      new Promise(resolve => {
        window.localStorage.setItem('tokens', JSON.stringify(tokens));
        const request = window.indexedDB.open('remanso', 1);
        request.onupgradeneeded = () =>
          request.result.createObjectStore('entries');
        request.onsuccess = () => {
          const write = request.result.transaction('entries', 'readwrite');
          write.objectStore('entries').put(userId, 'signedIn');
          write.oncomplete = () => resolve();
        };
      }),
    [id, { accessToken, refreshToken }],
  );
  await page.goto(path);
};

/** Playwright's `test`, which here also fails on any error that the app logs or throws. */
export const test = base.extend({
  baseURL: TEST_APP_URL,
  async context({ context }, provide) {
    const errors = [];
    context.on('weberror', thrown => errors.push(thrown.error().stack));
    context.on('console', message => {
      // Chromium itself logs each refused or unanswered request.
      if (
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource')
      ) {
        errors.push(message.text());
      }
    });
    await provide(context);
    expect(errors).toEqual([]);
  },
});
