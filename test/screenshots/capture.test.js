import { rm } from 'node:fs/promises';
import { expect } from '../support/browser.js';
import { auditScreen } from './audit.js';
import { test } from './openScenario.js';
import { getScreenshotPath } from './output.js';
import { waitUntilRendered } from './rendering.js';
import { SCENARIOS } from './scenarios/index.js';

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
        await waitUntilRendered(page);
        await page.screenshot({ path });
      }
    }

    expect(await auditScreen(page)).toEqual([]);
  });
}
