import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FIXTURE_ITEMS } from '../support/fixtureItems';
import { renderApp } from '../support/renderApp';

const [HIPS, BREATH, UNWIND] = FIXTURE_ITEMS.map(({ title }) => title.en);

/** Renders the playlist. Returns the unsent responses to item edits, in request order. */
const renderPlaylist = async options => {
  const pendingResponses = [];
  const playlist = {
    id: 'evening',
    name: 'Evening',
    theme: '',
    poseTags: [],
    itemIds: FIXTURE_ITEMS.slice(0, 3).map(({ id }) => id),
    durationSec: { en: 3000, es: 3000 },
    posterUrl: null,
  };
  await renderApp('/playlists/evening', {
    ...options,
    routes(app) {
      app.get('/playlists', (_req, res) => res.json({ items: [playlist] }));
      app.all('/playlists/evening/items/:contentId', (_req, res) =>
        pendingResponses.push(res),
      );
    },
  });
  await screen.findByText(HIPS);
  return pendingResponses;
};

const getVisibleTitles = () =>
  screen
    .getAllByText(new RegExp(`^(${HIPS}|${BREATH}|${UNWIND})$`))
    .map(({ props }) => props.children);

const fireAccessibilityAction = (title, actionName) =>
  fireEvent(screen.getByText(title), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

test('a screen reader action moves an item before the server answers', async () => {
  await renderPlaylist();
  fireAccessibilityAction(UNWIND, 'moveUp');
  expect(getVisibleTitles()).toEqual([HIPS, UNWIND, BREATH]);
});

test('removing an item updates the total length', async () => {
  await renderPlaylist();
  expect(screen.getByText('50 min')).toBeVisible();
  fireAccessibilityAction(UNWIND, 'remove');
  expect(screen.getByText('20 min')).toBeVisible();
});

test('a refused edit rolls back without undoing a later one', async () => {
  const pendingResponses = await renderPlaylist();
  fireAccessibilityAction(HIPS, 'remove');
  fireAccessibilityAction(UNWIND, 'moveToTop');

  await waitFor(() => expect(pendingResponses).toHaveLength(1));
  pendingResponses[0].status(500).json({ error: { code: 'internal' } });
  await screen.findByText(/Something went wrong/);

  expect(getVisibleTitles()).toEqual([UNWIND, HIPS, BREATH]);
});

test('Play all is disabled when every item is withdrawn', async () => {
  await renderPlaylist({
    items: FIXTURE_ITEMS.map(item => ({ ...item, withdrawn: true })),
  });
  expect(screen.getAllByText('No longer available')).toHaveLength(3);
  expect(screen.getByLabelText('Play all')).toBeDisabled();
});

test('Play all starts at the first free item for an expired member', async () => {
  await renderPlaylist({ status: 'expired' });
  fireEvent.press(screen.getByLabelText('Play all'));
  await screen.findByLabelText('Close the player');
  expect(getVisibleTitles()).toEqual([BREATH]);
});
