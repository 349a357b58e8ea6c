import { nobody } from './browser.js';
import { codeSentTo } from './codes.js';

export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

/** From Welcome, through the e-mailed code. */
export const signInByCode = async (page, email, entry = 'Start free trial') => {
  await pressButton(page, entry);
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  const field = page.getByLabel('Six-digit code');
  await field.waitFor();
  await field.fill(await codeSentTo(nobody, email));
  await pressButton(page, 'Sign in');
};

/** Chooses Calm and Intermediate. */
export const finishOnboarding = async (page, name = 'Marisol Vega') => {
  await page.getByLabel('Your name').fill(name);
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Calm' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await pressButton(page, 'Continue');
};
