/**
 * Replaces `window.open`, which implements `Linking.openURL` in the browser.
 * Call it before the app loads. The returned array receives each URL.
 */
export const recordOpenedUrls = async page => {
  const openedUrls = [];
  await page.exposeFunction('recordOpenedUrl', url => openedUrls.push(url));
  await page.addInitScript(() => {
    window.open = url => window.recordOpenedUrl(url);
  });
  return openedUrls;
};
