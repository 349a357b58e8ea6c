import { SHOWCASE } from '../../dev/sample/showcase';
import { editor, expect, openAs, signUp, test } from '../support/browser.js';
import { recordOpenedUrls } from '../support/openedUrls.js';

const { longArticle, shortArticle } = SHOWCASE;

const SCRIPT_MARKUP = `
  <script>window.scriptRan = true</script>
  <img src="data:," onerror="window.scriptRan = true">`;

const getProgressBar = page =>
  page.getByRole('progressbar', { name: 'Reading progress' });

const getBody = page => page.frameLocator('iframe').locator('body');

const getReadNote = page => page.getByText('You’ve read this article');

const waitForBody = page => expect(getBody(page)).toBeInViewport();

const openArticle = async (page, member, articleId) => {
  await openAs(page, member, `/articles/${articleId}`);
  await waitForBody(page);
};

const scrollBy = async (page, deltaY) => {
  await page.mouse.move(195, 200);
  await page.mouse.wheel(0, deltaY);
};

const fetchProgress = async member =>
  (await member.get('/practice')).body.progress;

const publishArticle = async (id, bodyEn) => {
  const article = { id, bodyEn, type: 'article', titleEn: id };
  const { status } = await editor.post('/editor/catalog', {
    items: [{ ...article, publishedAt: '2020-01-01T00:00:00Z' }],
  });
  expect(status).toBe(200);
};

test('an article resumes from Continue Learning at the saved position', async ({
  page,
}) => {
  await openArticle(page, await signUp(), longArticle.id);
  const heading = getBody(page).getByText('Give it seven days');
  await scrollBy(page, 1000);
  await expect(heading).toBeInViewport();
  await expect(getProgressBar(page)).toHaveAttribute(
    'aria-valuenow',
    /^[3-5]\d$/,
  );

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page
    .getByRole('group', { name: 'Continue Learning' })
    .getByText(longArticle.title)
    .click();

  await expect(heading).toBeInViewport();
});

test('an article resumes at the position saved by another device', async ({
  page,
}) => {
  const member = await signUp();
  await member.post('/practice/sync', {
    progress: [
      {
        contentId: longArticle.id,
        positionSec: 60,
        percent: 40,
        updatedAt: new Date().toISOString(),
      },
    ],
  });

  await openArticle(page, member, longArticle.id);

  await expect(getBody(page).getByText('Give it seven days')).toBeInViewport();
  await expect(getProgressBar(page)).toHaveAttribute('aria-valuenow', '40');
});

test('a long article is read at its end, and stays read after scrolling up', async ({
  page,
}) => {
  const member = await signUp();
  await openArticle(page, member, longArticle.id);
  await expect(getReadNote(page)).toBeHidden();

  await scrollBy(page, 10_000);
  await expect(getReadNote(page)).toBeInViewport();
  await scrollBy(page, -1000);
  await expect(getProgressBar(page)).not.toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText('New this fortnight')).toBeVisible();
  await expect(page.getByText('Continue Learning')).toBeHidden();
  await expect
    .poll(() => fetchProgress(member))
    .toMatchObject([{ contentId: longArticle.id, percent: 100 }]);
});

test('a short article is read without scrolling, and records no session', async ({
  page,
}) => {
  const member = await signUp();
  await openArticle(page, member, shortArticle.id);

  await expect(getReadNote(page)).toBeVisible();
  await expect.poll(() => fetchProgress(member)).toHaveLength(1);
  expect((await member.get('/practice')).body.sessions).toEqual([]);
});

test('a link opens outside the app, and the article stays open', async ({
  page,
}) => {
  const url = 'https://links.remanso.test/breath';
  await publishArticle(
    'reader-link',
    `<a href="/relative">Relative</a> <a href="${url}">Absolute</a>`,
  );
  const openedUrls = await recordOpenedUrls(page);
  await openArticle(page, await signUp(), 'reader-link');

  await getBody(page).getByText('Relative').click();
  await getBody(page).getByText('Absolute').click();

  await expect.poll(() => openedUrls).toEqual([url]);
  await expect(getBody(page)).toContainText('Absolute');
});

test('a published script is removed before it reaches the Reader', async ({
  page,
}) => {
  await publishArticle('reader-script', `<p>Breathe.</p>${SCRIPT_MARKUP}`);

  await openArticle(page, await signUp(), 'reader-script');

  const html = await getBody(page).innerHTML();
  expect(html).toContain('<p>Breathe.</p>');
  expect(html).not.toContain('scriptRan');
});

test('the article document blocks unsanitized scripts without an iframe sandbox', async ({
  page,
  browser,
}) => {
  await openArticle(page, await signUp(), shortArticle.id);
  const html = await page.locator('iframe').getAttribute('srcdoc');
  const unsandboxedPage = await browser.newPage();

  await unsandboxedPage.setContent(html + SCRIPT_MARKUP);

  await expect(unsandboxedPage.locator('script')).toBeAttached();
  expect(
    await unsandboxedPage.evaluate(() => window.scriptRan),
  ).toBeUndefined();
  await unsandboxedPage.close();
});

test('a locked article shows only its description and leads to the Paywall', async ({
  page,
}) => {
  const member = await signUp({ status: 'expired' });
  await openAs(page, member, `/articles/${longArticle.id}`);
  await expect(page.getByText('How to start, how to keep going')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);

  await page.getByRole('button', { name: 'Join to unlock' }).click();

  await expect(page).toHaveURL('/membership');
});
