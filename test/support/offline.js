/** Disconnects the browser. The bundle and fonts still load, as they do from a phone's disk. */
export const goOffline = async page => {
  const { origin } = new URL(page.url());
  await page.route(
    url => url.origin === origin && !url.pathname.startsWith('/api/'),
    async route => route.fulfill({ response: await route.fetch() }),
  );
  // Chromium treats an intercepted document as public, and would block its loopback posters.
  await page.context().grantPermissions(['local-network-access'], { origin });
  await page.context().setOffline(true);
};

export const goOnline = page => page.context().setOffline(false);

/** Terminates the app, leaving the page on the same origin so that its storage stays accessible. */
export const terminateApp = page => page.goto('/api/health');

/** Returns an account's AsyncStorage entries as `{[partName]: json}`. */
export const readStorage = (page, userId) =>
  page.evaluate(async prefix => {
    const getResult = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await getResult(window.indexedDB.open('remanso'));
    const store = database.transaction('entries').objectStore('entries');
    const [keys, values] = await Promise.all([
      getResult(store.getAllKeys()),
      getResult(store.getAll()),
    ]);
    return Object.fromEntries(
      keys
        .map((key, index) => [key, values[index]])
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, json]) => [key.slice(prefix.length), json]),
    );
  }, `${userId}/`);

/** Overwrites an account's AsyncStorage entries with `{[partName]: json}`. */
export const writeStorage = (page, userId, entries) =>
  page.evaluate(
    ([prefix, jsonByName]) =>
      new Promise(resolve => {
        const request = window.indexedDB.open('remanso');
        request.onsuccess = () => {
          const transaction = request.result.transaction(
            'entries',
            'readwrite',
          );
          for (const [name, json] of Object.entries(jsonByName)) {
            transaction.objectStore('entries').put(json, prefix + name);
          }
          transaction.oncomplete = () => resolve();
        };
      }),
    [`${userId}/`, entries],
  );
