import { SHOWCASE } from '../../dev/sample/showcase';
import { expect, getButton, openAs, signUp, test } from '../support/browser.js';

const { sunriseStandingFlow } = SHOWCASE;

test('a class with an avoided pose is marked on its detail', async ({
  page,
}) => {
  await openAs(page, await signUp(), '/poses-to-avoid');
  await page.getByLabel('Add a pose').fill('vrksasana');
  const profileSaved = page.waitForResponse(
    response => response.request().method() === 'PATCH',
  );
  await getButton(page, /^Tree Pose/).click();
  await profileSaved;

  await page.goto(`/classes/${sunriseStandingFlow.id}`);

  await expect(
    page.getByText('Has poses that you avoid: Tree Pose.'),
  ).toBeVisible();
});

test('the switch hides classes with a pose of an avoided family', async ({
  page,
}) => {
  await openAs(page, await signUp(), '/explore');
  await page
    .getByLabel('Pose, style or teacher')
    .fill(sunriseStandingFlow.title);
  await page.keyboard.press('Enter');
  await getButton(page, sunriseStandingFlow.title).waitFor();
  await getButton(page, 'Filters').click();
  await getButton(page, 'Poses to avoid').click();

  await page.getByRole('checkbox', { name: 'Standing poses' }).click();
  await page.getByRole('switch').click();
  await getButton(page, /^Back$/).click();

  await expect(getButton(page, 'Avoided poses hidden')).toBeVisible();
  await expect(getButton(page, sunriseStandingFlow.title)).toBeHidden();
});

test('Fit my time swaps one part and keeps the others', async ({ page }) => {
  await openAs(page, await signUp(), '/fit');
  const swapButtons = getButton(page, /^Swap /);
  await expect(swapButtons).toHaveCount(3);
  const [breath, practice, closing] = await swapButtons.evaluateAll(buttons =>
    buttons.map(button => button.ariaLabel),
  );

  await swapButtons.nth(1).click();

  await expect(swapButtons.nth(1)).not.toHaveAccessibleName(practice);
  await expect(swapButtons.nth(0)).toHaveAccessibleName(breath);
  await expect(swapButtons.nth(2)).toHaveAccessibleName(closing);
});

test('For you gives the reason for a recommendation', async ({ page }) => {
  await openAs(page, await signUp({ interests: ['strength'] }), '/home');

  await expect(page.getByText('You chose Strength').first()).toBeVisible();
});
