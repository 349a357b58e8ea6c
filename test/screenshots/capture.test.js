import { rm } from 'node:fs/promises';
import { expect } from '../support/browser.js';
import { auditScreen } from './audit.js';
import { test } from './openScenario.js';
import { getScreenshotPath } from './output.js';
import { SCENARIOS } from './scenarios/index.js';

const QUIET_PERIOD_MS = 200;

/** Runs in the page. Resolves once no element has mounted for `quietMs` and all images have loaded. */
const waitUntilRendered = async quietMs => {
  await new Promise(resolve => {
    let timer = setTimeout(resolve, quietMs);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, quietMs);
    }).observe(document.body, { childList: true, subtree: true });
  });
  await Promise.allSettled([...document.images].map(image => image.decode()));
};

/** Runs in the page. Scrolls the frontmost scroll view, and returns false at its end. */
const scrollToNextPage = () => {
  const scrollView = [...document.querySelectorAll('div')].findLast(
    element =>
      getComputedStyle(element).overflowY === 'auto' &&
      element.checkVisibility(),
  );
  const previousTop = scrollView.scrollTop;
  scrollView.scrollTop += scrollView.clientHeight * 0.9;
  return scrollView.scrollTop > previousTop;
};

for (const scenario of SCENARIOS) {
  test(scenario.name, async ({ page, openScenario }, { project }) => {
    const { name, pageCount = 1 } = scenario;
    await openScenario(scenario);

    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      const path = getScreenshotPath(project.name, name, pageNumber);
      await rm(path, { force: true });
      if (pageNumber === 1 || (await page.evaluate(scrollToNextPage))) {
        await page.evaluate(waitUntilRendered, QUIET_PERIOD_MS);
        await page.screenshot({ path });
      }
    }

    expect(await auditScreen(page)).toEqual([]);
  });
}
