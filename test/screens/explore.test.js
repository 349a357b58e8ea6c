import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

const findSearchField = () => screen.findByLabelText('Pose, style or teacher');

test('rapid keystrokes are debounced into one search request', async () => {
  const { requests } = await renderApp('/explore');
  const searchField = await findSearchField();

  for (const text of ['h', 'hi', 'hip', 'hips']) {
    fireEvent.changeText(searchField, text);
  }
  await screen.findByText('Yin for Open Hips');

  const queries = requests
    .filter(({ path, query }) => path === '/content' && query.q)
    .map(({ query }) => query.q);
  expect(queries).toEqual(['hips']);
});

test('a benefit tile filters the catalog', async () => {
  await renderApp('/explore');

  fireEvent.press(await screen.findByText('Sleep'));

  expect(await screen.findByText('Evening Unwind')).toBeOnTheScreen();
  expect(screen.queryByText('First Breath')).toBeNull();
});

test('a failed search can be retried', async () => {
  let isFailing = true;
  await renderApp('/explore', {
    routes: app =>
      app.get('/content', (_req, res, next) =>
        isFailing ? res.sendStatus(503) : next(),
      ),
  });
  fireEvent.changeText(await findSearchField(), 'hips');
  await screen.findByText('Duration');
  const retryButton = await screen.findByText('Retry');

  isFailing = false;
  fireEvent.press(retryButton);

  expect(await screen.findByText('Yin for Open Hips')).toBeOnTheScreen();
});
