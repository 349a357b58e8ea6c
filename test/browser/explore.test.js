import { expect, getButton, openAs, signUp, test } from '../support/browser.js';

const getSearchField = page => page.getByLabel('Pose, style or teacher');
const formatResultCount = total => `${total.toLocaleString('en')} results`;

const fetchTotal = async (member, queryString) =>
  (await member.get(`/content?${queryString}`)).body.total;

let member;

test.beforeEach(async ({ page }) => {
  member = await signUp();
  await openAs(page, member, '/explore');
});

test('a search with no results offers to clear the filters', async ({
  page,
}) => {
  await getSearchField(page).fill('zzzz');
  await expect(page.getByText('No matches')).toBeVisible();

  await getButton(page, 'Clear filters').click();

  await expect(getSearchField(page)).toHaveValue('');
  await expect(page.getByText('What do you need today?')).toBeVisible();
});

test('each parsed part of a phrase is a removable chip', async ({ page }) => {
  await getSearchField(page).fill('20 min yin for hips');
  await expect(getButton(page, 'Remove filter')).toContainText([
    'About 20 min',
    'Yin',
    'Hips',
  ]);

  await getButton(page, 'Remove filter: About 20 min').click();

  const expectedTotal = await fetchTotal(member, 'q=yin for hips');
  await expect(page.getByText(formatResultCount(expectedTotal))).toBeVisible();
});

test('the filter sheet counts results as filters are selected', async ({
  page,
}) => {
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: /^Meditation \d/ }).click();
  await page.getByRole('checkbox', { name: '≤10 min' }).click();

  const expectedTotal = await fetchTotal(
    member,
    'type=meditation&duration=0-10',
  );
  await expect(
    getButton(page, `Show ${formatResultCount(expectedTotal)}`),
  ).toBeVisible();
});

test('sorting by length puts the longest class first', async ({ page }) => {
  await getSearchField(page).fill('vinyasa practice');
  await getButton(page, 'Sort by').click();
  await page.getByRole('radio', { name: 'Longest' }).click();

  const { body } = await member.get('/content?q=vinyasa practice&sort=longest');
  await expect(getButton(page, body.items[0].title.en).last()).toBeInViewport();
});

test('scrolling to the end loads the next page', async ({ page }) => {
  const { body: secondPage } = await member.get(
    '/content?benefit=sleep&page=2',
  );
  await getButton(page, /^Sleep$/).click();
  await page.getByText(formatResultCount(secondPage.total)).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, secondPage.items[0].title.en)).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});

test('a submitted search is listed under recent searches', async ({ page }) => {
  await getSearchField(page).fill('pigeon');
  await getSearchField(page).press('Enter');
  await getButton(page, 'Clear search').click();

  await getButton(page, /^pigeon$/).click();

  await expect(getSearchField(page)).toHaveValue('pigeon');
});

test('selecting a suggestion completes the query', async ({ page }) => {
  await getSearchField(page).fill('balas');

  await getButton(page.getByLabel('Suggestions'), 'Child’s Pose')
    .first()
    .click();

  await expect(getSearchField(page)).toHaveValue('Child’s Pose');
});

test('a result leads to its detail and its teacher', async ({ page }) => {
  const { body: item } = await member.get('/content/sunrise-standing-flow');
  const { body: teachers } = await member.get('/teachers');
  const teacher = teachers.items.find(({ id }) => id === item.teacherId);
  await getSearchField(page).fill(item.title.en);
  await getSearchField(page).press('Enter');

  // The teacher's name distinguishes the result from the recent-search chip.
  await getButton(page, item.title.en)
    .filter({ hasText: teacher.name })
    .click();
  await page.getByText('Biography and classes').click();

  await expect(page.getByText(teacher.bio.en)).toBeVisible();
});
