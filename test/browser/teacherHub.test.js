import { readFile } from 'node:fs/promises';
import { SHOWCASE } from '../../dev/sample/showcase';
import { expect, openAs, signUp, test } from '../support/browser.js';
import {
  decideRequest,
  finishCourse,
  verifyTeacher,
} from '../support/learning.js';
import { recordOpenedUrls } from '../support/openedUrls.js';

const course = SHOWCASE.twoMinutesOfStillness;

const getSchoolField = page => page.getByLabel('School where you trained');

const submitRequest = page =>
  page.getByRole('button', { name: 'Request access', exact: true }).click();

test('the Teacher Hub is hidden from a non-teacher, whose deep link shows the request form', async ({
  page,
}) => {
  await openAs(page, await signUp());
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Teacher Hub' })).toBeHidden();

  await page.goto('/teacher-hub');

  await expect(
    page.getByRole('heading', { name: 'Request teacher access' }),
  ).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Trainings' })).toBeHidden();
});

test('a request from Settings, verified in the dev panel, unlocks the Teacher Hub', async ({
  page,
  context,
}) => {
  const member = await signUp();
  await openAs(page, member, '/settings');
  await page.getByRole('button', { name: 'Teacher status' }).click();
  await getSchoolField(page).fill('Escuela del Río');
  await submitRequest(page);
  await expect(
    page.getByRole('heading', { name: 'Pending review' }),
  ).toBeVisible();

  const devPanel = await context.newPage();
  await devPanel.goto('/');
  await devPanel
    .getByRole('listitem')
    .filter({ hasText: member.email })
    .getByRole('button', { name: 'Verify' })
    .click();

  await page.getByRole('button', { name: 'Open the Teacher Hub' }).click();
  await expect(page.getByText('No CEU hours yet')).toBeVisible();
});

test('a request needs a school or a registry number', async ({ page }) => {
  await openAs(page, await signUp(), '/teacher-request');

  await submitRequest(page);

  await expect(
    page.getByText('Give your school or your registry number.'),
  ).toBeVisible();
});

test('leaving a partly filled request asks for confirmation', async ({
  page,
}) => {
  await openAs(page, await signUp(), '/teacher-request');
  await getSchoolField(page).fill('Escuela');

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a declined request shows its reason as plain text, above the prefilled form', async ({
  page,
}) => {
  const member = await signUp();
  await member.put('/teacher-request', { school: 'Escuela del Río' });
  await decideRequest(member, 'declined', 'No record of <b>you</b>.');

  await openAs(page, member, '/teacher-request');

  await expect(page.getByRole('alert')).toContainText(
    'No record of <b>you</b>.',
  );
  await expect(getSchoolField(page)).toHaveValue('Escuela del Río');
});

test('the ledger exports as a CSV file', async ({ page }) => {
  const teacher = await verifyTeacher(await signUp());
  await finishCourse(teacher, course.id);
  await openAs(page, teacher, '/teacher-hub');

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('remanso-ceu.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(course.title);
});

test('a training shows both prices, and Buy opens its checkout outside the app', async ({
  page,
}) => {
  const teacher = await verifyTeacher(await signUp());
  const [training] = (await teacher.get('/trainings')).body.items;
  const openedUrls = await recordOpenedUrls(page);
  await openAs(page, teacher, '/teacher-hub');
  await page.getByRole('tab', { name: 'Trainings' }).click();
  const card = page.getByRole('group', { name: training.title.en });
  await expect(card).toContainText('Teacher price€690');
  await expect(card).toContainText('Full price€890');

  await card.getByRole('button', { name: 'Buy' }).click();

  await expect.poll(() => openedUrls).toEqual([training.checkoutUrl]);
});
