import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

const LOCK_NOTE = 'This class is for members.';

test('a paid class is locked for an expired member', async () => {
  await renderApp('/classes/open-hips', { status: 'expired' });

  expect(await screen.findByText(LOCK_NOTE)).toBeVisible();
});

test('a free class is unlocked for an expired member', async () => {
  await renderApp('/classes/first-breath', { status: 'expired' });
  await screen.findByText('Poses in this class');

  expect(screen.queryByText(LOCK_NOTE)).toBeNull();
});

test('each pose is listed with its start time', async () => {
  await renderApp('/classes/open-hips');

  expect(
    await screen.findByLabelText('Start at Child’s Pose, 2:10'),
  ).toBeVisible();
});

test('an English-only class shows the fallback badge in Spanish', async () => {
  await renderApp('/classes/evening-unwind', { language: 'es' });

  expect(await screen.findByText('Solo en inglés')).toBeVisible();
});

test('a non-member who selects Spanish gets the English title', async () => {
  await renderApp('/classes/first-breath', {
    language: 'es',
    status: 'expired',
  });

  expect(await screen.findByText('First Breath')).toBeVisible();
});
