import { SHOWCASE } from '../../dev/sample/showcase';
import {
  editor,
  expect,
  getButton,
  openAs,
  signUp,
  test,
} from '../support/browser.js';
import {
  certificatesOf,
  enrollIn,
  finishLesson,
  verifyTeacher,
} from '../support/learning.js';
import {
  closePlayer,
  controlPlayback,
  getMediaState,
  playFor,
  playToEnd,
  waitForPlayback,
} from '../support/playback.js';

const {
  twoMinutesOfStillness: course,
  stillness1: firstLesson,
  stillness2: lastLesson,
  challenge,
  docuseries,
  shortArticle,
} = SHOWCASE;

const DAY_MS = 86_400_000;

const getLessonRow = (page, { title }) =>
  page
    .getByRole('group', { name: 'Lessons' })
    .getByRole('button', { name: title });

const getContinueLearning = page =>
  page.getByRole('group', { name: 'Continue Learning' });

const goBack = page =>
  page.getByRole('button', { name: 'Back', exact: true }).click();

const closeCompletionSheet = page =>
  page.getByRole('button', { name: 'Done', exact: true }).click();

const createMemberAtLastLesson = async () => {
  const member = await signUp();
  await enrollIn(member, course.id);
  await finishLesson(member, firstLesson.id);
  return member;
};

test.beforeEach(({ page }) => controlPlayback(page));

test('a teacher who finishes a course gets one certificate and 1.5 CEU, and a replay adds nothing', async ({
  page,
}) => {
  const teacher = await verifyTeacher(await signUp());
  await openAs(page, teacher, `/courses/${course.id}`);
  await getButton(page, 'Enroll').click();

  await getButton(page, 'Start: Lesson 1').click();
  await playToEnd(page);
  await getButton(page, `Next: ${lastLesson.title}`).click();
  await playToEnd(page);
  await getButton(page, 'View certificate').click();

  const [certificate] = await certificatesOf(teacher);
  await expect(page.getByText(certificate.serial).first()).toBeInViewport();

  await goBack(page);
  await getLessonRow(page, lastLesson).click();
  await playToEnd(page);
  await closeCompletionSheet(page);
  await expect
    .poll(async () => (await teacher.get('/practice')).body.sessions)
    .toHaveLength(3);
  await goBack(page);
  await page.getByRole('tab', { name: 'Teacher Hub' }).click();

  await expect(page.getByRole('group', { name: 'Total CEU hours' })).toHaveText(
    'Total CEU hours1.5',
  );
  expect(await certificatesOf(teacher)).toEqual([certificate]);
});

test('a last lesson finished offline yields one certificate when the app restarts online', async ({
  page,
  context,
}) => {
  const member = await createMemberAtLastLesson();
  await openAs(page, member, `/courses/${course.id}`);
  await getButton(page, 'Continue: Lesson 2').click();
  await playFor(page, 54);
  await context.setOffline(true);
  await playToEnd(page);
  await getButton(page, 'See your progress').click();
  await expect(
    page.getByText('It arrives as soon as your last lesson has synced'),
  ).toBeVisible();
  await page.close();
  const closedAt = Date.now();
  expect(await certificatesOf(member)).toEqual([]);

  await context.setOffline(false);
  await context.clock.setSystemTime(closedAt + DAY_MS);
  const restartedPage = await context.newPage();
  await restartedPage.goto(`/courses/${course.id}`);

  await expect(getButton(restartedPage, 'View certificate')).toBeVisible();
  const certificates = await certificatesOf(member);
  expect(certificates).toHaveLength(1);
  expect(Date.parse(certificates[0].issuedAt)).toBeLessThan(closedAt);
  expect((await member.get('/practice')).body.sessions).toHaveLength(1);
});

test('an unsynced completion survives a partial replay, which starts at 0', async ({
  page,
}) => {
  await page.route('**/practice/sync', route => route.abort());
  await openAs(page, await signUp(), `/courses/${course.id}`);
  await getLessonRow(page, firstLesson).click();
  await playToEnd(page);
  await closeCompletionSheet(page);

  await getLessonRow(page, firstLesson).click();
  await waitForPlayback(page);
  expect((await getMediaState(page)).currentTime).toBeLessThan(15);
  await playFor(page, 20);
  await closePlayer(page);

  await expect(getLessonRow(page, firstLesson)).toContainText('Completed');
  await expect(page.getByText('50% complete')).toBeVisible();
});

test('an article lesson opens the Reader, which offers the next lesson', async ({
  page,
}) => {
  await editor.post('/editor/catalog', {
    items: [
      {
        id: 'read-then-sit',
        type: 'course',
        titleEn: 'Read, Then Sit',
        lessons: [shortArticle.id, firstLesson.id],
        publishedAt: '2020-01-01T00:00:00Z',
      },
    ],
  });
  await openAs(page, await signUp(), '/courses/read-then-sit');

  await getLessonRow(page, shortArticle).click();
  await getButton(page, `Next: ${firstLesson.title}`).click();
  await closePlayer(page);

  await expect(getLessonRow(page, shortArticle)).toContainText('Completed');
});

test('a locked challenge lists its days and leads to the Paywall', async ({
  page,
}) => {
  const member = await signUp({ status: 'expired' });
  await openAs(page, member, `/courses/${challenge.id}`);
  await expect(
    page.getByRole('group', { name: 'Days' }).getByRole('button'),
  ).toHaveCount(7);

  await getButton(page, 'Join to unlock').click();

  await expect(page).toHaveURL('/membership');
});

test.describe('Continue Learning', () => {
  const selectOption = async (page, option) => {
    await getButton(page, `Options for ${course.title}`).click();
    await page.getByRole('button', { name: option, exact: true }).click();
  };

  test('lists a started docuseries, which Continue Practicing omits', async ({
    page,
  }) => {
    await openAs(page, await signUp(), `/courses/${docuseries.id}`);
    await getButton(page, 'Episode 1').click();
    await playFor(page, 30);
    await closePlayer(page);

    await goBack(page);

    await expect(getContinueLearning(page)).toContainText(docuseries.title);
    await expect(page.getByText('Continue Practicing')).toBeHidden();
  });

  test('Remove hides a course and keeps its progress', async ({ page }) => {
    await openAs(page, await createMemberAtLastLesson());
    await expect(getContinueLearning(page)).toContainText('50%');

    await selectOption(page, 'Remove');

    await expect(getContinueLearning(page)).toBeHidden();
    await page.goto(`/courses/${course.id}`);
    await expect(getButton(page, 'Continue: Lesson 2')).toBeVisible();
  });

  test('Start over opens the first lesson of a course', async ({ page }) => {
    await openAs(page, await createMemberAtLastLesson());

    await selectOption(page, 'Start over');

    await expect(page).toHaveURL(
      `/play/${firstLesson.id}?courseId=${course.id}`,
    );
  });
});
