import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import {
  editor,
  expect,
  getButton,
  openAs,
  signUp,
  test,
} from '../support/browser.js';
import { goOffline, goOnline, readStorage } from '../support/offline.js';
import { controlPlayback, playToEnd } from '../support/playback.js';

const SUNRISE = { id: 'sunrise-standing-flow', title: 'Sunrise Standing Flow' };
const DEEP_REST = { id: 'deep-rest', title: 'Deep Rest' };
const OFFLINE_MESSAGE = 'This needs a connection';

let member;
test.beforeEach(async () => {
  member = await signUp();
});

const createPlaylist = async items => {
  const { body } = await member.post('/playlists', {
    name: 'Evening',
    itemIds: items.map(({ id }) => id),
  });
  return `/playlists/${body.id}`;
};
const listPlaylists = async () => (await member.get('/playlists')).body.items;
const getItemIds = async path => (await member.get(path)).body.itemIds;
const expectRows = (page, items) =>
  expect(page.getByRole('listitem')).toHaveText(
    items.map(({ title }) => new RegExp(title)),
  );

/** Presses a row's handle and moves the pointer to `y`, without releasing it. */
const dragHandleTo = async (page, index, y) => {
  const handle = page.getByTestId('drag-handle').nth(index);
  await handle.hover();
  const box = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, y, { steps: 20 });
};

test('each Library tab has an empty state', async ({ page }) => {
  await openAs(page, member, '/library');
  for (const [tab, title] of [
    ['Saved', 'Save classes to find them here'],
    ['Playlists', 'No playlists yet'],
    ['History', 'Your practice will show here'],
    ['Certificates', 'No certificates yet'],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  }
});

test('a playlist is created with a theme and a pose, and filled from search', async ({
  page,
}) => {
  await openAs(page, member, '/library?tab=playlists');
  await getButton(page, 'New playlist').click();
  await page.getByLabel('Name').fill('Evening');
  await getButton(page, 'Sleep').click();
  await page.getByLabel('Add a pose').fill('savasana');
  await page.getByRole('button', { name: /^Corpse Pose/ }).click();
  await getButton(page, 'Create playlist').click();
  await getButton(page, 'Add classes').click();
  await page.getByLabel('Search for a class').fill(DEEP_REST.title);
  await getButton(page, `Add: ${DEEP_REST.title}`).click();
  await getButton(page, 'Done').click();

  await expectRows(page, [DEEP_REST]);
  await expect.poll(listPlaylists).toMatchObject([
    {
      name: 'Evening',
      theme: 'Sleep',
      poseTags: ['savasana'],
      itemIds: [DEEP_REST.id],
    },
  ]);
});

test('adding a class twice is rejected and leaves the count unchanged', async ({
  page,
}) => {
  const path = await createPlaylist([SUNRISE]);
  await openAs(page, member, `/classes/${SUNRISE.id}`);
  await getButton(page, 'Add to Playlist').click();
  await page.getByRole('button', { name: /^Evening 1 class/ }).click();

  await expect(page.getByText('Already in this playlist')).toBeVisible();
  expect(await getItemIds(path)).toEqual([SUNRISE.id]);
});

test('a class is added to a new playlist from its detail screen', async ({
  page,
}) => {
  await openAs(page, member, `/classes/${SUNRISE.id}`);
  await getButton(page, 'Add to Playlist').click();
  await getButton(page, 'New playlist').click();
  await page.getByLabel('Name').click();
  await page.keyboard.type('Mornings');
  await getButton(page, 'Create playlist').click();

  await expect(page.getByText('Added to “Mornings”')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: SUNRISE.title }),
  ).toBeVisible();
  expect(await listPlaylists()).toMatchObject([{ itemIds: [SUNRISE.id] }]);
});

test('a Fit my time session is saved as a playlist', async ({ page }) => {
  const fitResponse = page.waitForResponse('**/api/fit?*');
  await openAs(page, member, '/fit');
  const { parts } = await (await fitResponse).json();
  await getButton(page, 'Save as playlist').click();
  await getButton(page, 'Create playlist').click();

  await expect
    .poll(listPlaylists)
    .toMatchObject([
      { theme: 'Calm', itemIds: parts.map(({ card }) => card.id) },
    ]);
});

/** Publishes a copy of a one-minute sample item, so that withdrawing it affects no other test. */
const publishItemCopy = async () => {
  const { body: source } = await editor.get('/editor/items/stillness-1');
  const copy = { id: randomUUID(), title: 'Moonlit Body Scan' };
  await editor.post('/editor/catalog', {
    items: [{ ...source, id: copy.id, titleEn: copy.title, titleEs: null }],
  });
  return copy;
};

test('Play all follows the dragged order after a reload and skips a withdrawn item', async ({
  page,
}) => {
  const a = { id: 'stillness-1', title: 'A Minute to Arrive' };
  const b = await publishItemCopy();
  const c = { id: 'stillness-2', title: 'A Minute to Listen' };
  const d = { id: 'first-steps', title: 'First Steps on the Mat' };
  const path = await createPlaylist([a, b, c, d]);
  await editor.post('/editor/catalog', {
    items: [{ id: b.id, withdrawn: true }],
  });
  await controlPlayback(page);
  await openAs(page, member, path);
  await expectRows(page, [a, b, c, d]);

  const firstRow = await page.getByRole('listitem').first().boundingBox();
  await dragHandleTo(page, 3, firstRow.y);
  await page.mouse.up();
  await expect.poll(() => getItemIds(path)).toEqual([d.id, a.id, b.id, c.id]);

  await page.reload();
  await expectRows(page, [d, a, b, c]);
  await expect(page.getByRole('listitem').nth(2)).toContainText(
    'No longer available',
  );

  await getButton(page, 'Play all').click();
  for (const [index, { title }] of [d, a, c].entries()) {
    await expect(page.getByText(`${index + 1} of 3`)).toBeVisible();
    await expect(
      page.getByRole('heading', { name: title }).first(),
    ).toBeVisible();
    await playToEnd(page);
  }
  await expect(page.getByText('Practice complete')).toBeVisible();
});

test('an offline drag is rolled back with a message', async ({ page }) => {
  await openAs(page, member, await createPlaylist([SUNRISE, DEEP_REST]));
  await expectRows(page, [SUNRISE, DEEP_REST]);
  const draggedRow = page
    .getByRole('listitem')
    .filter({ hasText: DEEP_REST.title });
  await goOffline(page);
  // The offline banner shifts the rows down.
  await expect(page.getByRole('status').first()).toContainText('Offline');
  const initialBox = await draggedRow.boundingBox();

  await dragHandleTo(page, 1, initialBox.y - initialBox.height);
  await page.mouse.up();

  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect.poll(() => draggedRow.boundingBox()).toEqual(initialBox);
});

test('dragging to the bottom edge scrolls a long playlist', async ({
  page,
}) => {
  const { items } = (await member.get('/content?type=practice')).body;
  const path = await createPlaylist(items);
  await openAs(page, member, path);

  await dragHandleTo(page, 0, page.viewportSize().height - 2);
  await expect(page.getByRole('listitem').last()).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect
    .poll(async () => (await getItemIds(path)).at(-1))
    .toBe(items[0].id);
});

test('a playlist is deleted after confirmation', async ({ page }) => {
  await createPlaylist([SUNRISE]);
  await openAs(page, member, '/library?tab=playlists');
  await page.getByRole('button', { name: /^Evening/ }).click();
  await getButton(page, 'Delete playlist').click();
  await getButton(page, /^Delete$/).click();

  await expect(page.getByText('No playlists yet')).toBeVisible();
  expect(await listPlaylists()).toEqual([]);
});

test('leaving the editor with unsaved changes needs confirmation', async ({
  page,
}) => {
  await openAs(page, member, await createPlaylist([SUNRISE]));
  await getButton(page, 'Edit playlist').click();
  await page.getByLabel('Name').fill('Night');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('heading', { name: 'Evening' })).toBeVisible();
});

test('an offline rename keeps the typed name for a retry', async ({ page }) => {
  await openAs(page, member, await createPlaylist([SUNRISE]));
  await getButton(page, 'Edit playlist').click();
  await page.getByLabel('Name').fill('Night');
  await goOffline(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await goOnline(page);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Night' })).toBeVisible();
});

test('a cached playlist opens offline after a restart', async ({ page }) => {
  await openAs(page, member, await createPlaylist([SUNRISE, DEEP_REST]));
  await expectRows(page, [SUNRISE, DEEP_REST]);
  await expect
    .poll(() => readStorage(page, member.id))
    .toMatchObject({
      lists: expect.stringContaining('"name":"Evening"'),
      cards: expect.stringContaining(DEEP_REST.title),
    });

  await goOffline(page);
  await page.reload();
  await expectRows(page, [SUNRISE, DEEP_REST]);
});

test('the playlist screen has no WCAG violations', async ({ page }) => {
  await openAs(page, member, await createPlaylist([SUNRISE, DEEP_REST]));
  await expectRows(page, [SUNRISE, DEEP_REST]);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
});
