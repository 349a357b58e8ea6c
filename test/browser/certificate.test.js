import sharp from 'sharp';
import { SHOWCASE } from '../../dev/sample/showcase';
import { expect, openAs, signUp, test } from '../support/browser.js';
import { certificatesOf, finishCourse } from '../support/learning.js';

const course = SHOWCASE.twoMinutesOfStillness;

const IMAGE_SIZE = { width: 840, height: 1188 };
const BORDER_INSET = 32;

const NAMES = {
  'ė and a curly apostrophe': 'Eglė O’Connor',
  Devanagari: 'प्रियंका त्रिवेदी',
  Chinese: '王秀英',
  '80 characters':
    'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo Montenegro-Quiroga',
  '80 characters and no space': 'W'.repeat(80),
};

const openCertificate = async (page, displayName) => {
  const member = await signUp({ displayName });
  await finishCourse(member, course.id);
  const [certificate] = await certificatesOf(member);
  await openAs(page, member, `/certificates/${certificate.id}`);
  return certificate;
};

const downloadImage = async (page, buttonName) => {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return downloadEvent;
};

/** Runs in the page. Appends to `window.drawnText` all canvas text inside `inset`. */
const recordCanvasText = inset => {
  const { prototype } = window.CanvasRenderingContext2D;
  const { fillText } = prototype;
  window.drawnText = '';
  prototype.fillText = function (text, x, y) {
    const left = this.getTransform().transformPoint({ x, y }).x;
    const right = left + this.measureText(text).width;
    if (left > inset && right < this.canvas.width - inset) {
      window.drawnText += text;
    }
    fillText.call(this, text, x, y);
  };
};

const removeSpaces = text => text.replaceAll(' ', '');

for (const [description, name] of Object.entries(NAMES)) {
  test(`the shared image has every letter of a name with ${description}`, async ({
    page,
  }) => {
    await page.addInitScript(recordCanvasText, BORDER_INSET);
    await openCertificate(page, name);

    await downloadImage(page, 'Share');

    const drawnText = await page.evaluate(() => window.drawnText);
    expect(removeSpaces(drawnText)).toContain(removeSpaces(name));
  });
}

test('the saved image is an A4 PNG named after the serial', async ({
  page,
}) => {
  const { serial } = await openCertificate(page, 'Marisol Vega');

  const download = await downloadImage(page, 'Save image');

  const metadata = await sharp(await download.path()).metadata();
  expect(metadata).toMatchObject({ format: 'png', ...IMAGE_SIZE });
  expect(download.suggestedFilename()).toBe(`remanso-${serial}.png`);
  await expect(page.getByText('Certificate saved')).toBeVisible();
});

test('the public page opens from the certificate, with markup in a name as text', async ({
  page,
  context,
}) => {
  const name = '<b>Marisol</b> & "Vega"';
  await openCertificate(page, name);

  const pageEvent = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Public verification page' }).click();

  const publicPage = await pageEvent;
  await expect(publicPage.getByRole('heading')).toHaveText(
    'This certificate is genuine',
  );
  await expect(publicPage.getByText(name)).toBeVisible();
});
