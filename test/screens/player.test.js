import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { KeepAwake } from '../../src/components/player/KeepAwake';
import { PositionSlider } from '../../src/components/player/PositionSlider';
import { PaywallScreen } from '../../src/screens/PaywallScreen';
import { api } from '../../src/services/api';
import { FakeVideo, loadedMedia } from '../support/fakeMedia';
import {
  advanceClock,
  endMedia,
  expectSynced,
  getCurrentMedia,
  playFor,
  pressButton,
  renderPlayer,
  renderWithMedia,
  updateMedia,
  waitForPlayback,
  waitForSourceCount,
} from '../support/renderPlayer';
import { memoryVault } from '../support/testDevice';

const HOUR_SEC = 3600;

const countRequests = ({ requests }, pathSuffix) =>
  requests.filter(({ path }) => path.endsWith(pathSuffix)).length;

const setSleepTimer = async name => {
  await pressButton('Sleep timer');
  fireEvent.press(await screen.findByRole('checkbox', { name }));
};

const moveAppToBackground = () =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    ),
  );

const failMedia = () => updateMedia({ error: 'decoder error' });

const isScreenKeptAwake = () => screen.UNSAFE_queryByType(KeepAwake) !== null;

beforeEach(() => AppState.addEventListener.mockClear());

describe('practice record', () => {
  test('opening and seeking without playing writes nothing', async () => {
    const standIn = await renderPlayer('hour-video');
    await pressButton('Forward 15 seconds');
    await pressButton('Close the player');
    await screen.findByText('Title of free-audio');

    expect(countRequests(standIn, '/sync')).toBe(0);
  });

  test('59 seconds save the position but no session', async () => {
    await renderPlayer('hour-video');
    await playFor(59);
    await pressButton('Close the player');

    await expectSynced({ progress: [{ positionSec: 59 }], sessions: [] });
  });

  test('an app killed after 13 minutes loses under 10 seconds', async () => {
    await renderPlayer('hour-video');
    await playFor(789);

    await expectSynced({
      progress: [{ positionSec: 780 }],
      sessions: [{ secondsPlayed: 780 }],
    });
  });

  test('moving to the background saves the position', async () => {
    await renderPlayer('hour-audio');
    await playFor(7);
    await moveAppToBackground();

    await expectSynced({ progress: [{ positionSec: 7 }] });
  });

  test('an item completes at 95% without showing the sheet', async () => {
    await renderPlayer('free-video');
    await playFor(285);

    await expectSynced({ progress: [{ completedAt: expect.any(String) }] });
    expect(screen.queryByText('Practice complete')).toBeNull();
  });

  test('playback renders only the position slider, and no screen or list', async () => {
    await renderWithMedia('/classes/hour-video');
    await pressButton('Play');
    await waitForPlayback();
    await playFor(70);
    await expectSynced({ sessions: [{ secondsPlayed: 70 }] });
    const listNodes = root => root.findAll(() => true);
    // A component that renders gives its children new props objects.
    const previousProps = new Map(
      listNodes(screen.UNSAFE_root).map(node => [node, node.props]),
    );

    await playFor(30);
    await expectSynced({ sessions: [{ secondsPlayed: 100 }] });

    const sliderNodes = listNodes(screen.UNSAFE_getByType(PositionSlider));
    const unexpectedRenders = listNodes(screen.UNSAFE_root)
      .filter(node => node.props !== previousProps.get(node))
      .filter(node => !sliderNodes.includes(node))
      .map(node => node.parent.type.name);
    expect(unexpectedRenders).toEqual([]);
    expect(screen.getByText('1:40')).toBeVisible();
  });
});

describe('interruptions', () => {
  test('a call switches the button to Play', async () => {
    await renderPlayer('hour-audio');
    await updateMedia({ playing: false });

    expect(screen.getByLabelText('Play')).toBeVisible();
  });

  test('a 4-minute call adds no seconds', async () => {
    await renderPlayer('hour-audio');
    await playFor(60);
    await updateMedia({ playing: false });
    advanceClock(240);
    await updateMedia({ playing: true });
    await playFor(60);

    await expectSynced({ sessions: [{ secondsPlayed: 120 }] });
  });

  test('losing audio focus pauses a video', async () => {
    await renderPlayer('hour-video');
    fireEvent(screen.UNSAFE_getByType(FakeVideo), 'audioFocusChanged', {
      hasAudioFocus: false,
    });

    expect(getCurrentMedia().playing).toBe(false);
  });

  test('unplugging headphones pauses audio', async () => {
    const onUnplugged = jest.fn(() => () => {});
    await renderPlayer('hour-audio', {
      device: { headphones: { onUnplugged } },
    });
    act(onUnplugged.mock.lastCall[0]);

    expect(getCurrentMedia().playing).toBe(false);
  });

  test('while the keychain is unreadable, audio continues and writes queue', async () => {
    let isLocked = false;
    const vault = memoryVault({ accessToken: 'a', refreshToken: 'r' });
    const failRead = jest.fn(() => Promise.reject(new Error('locked')));
    await renderPlayer('hour-audio', {
      device: {
        vault: { ...vault, read: () => (isLocked ? failRead() : vault.read()) },
      },
      routes: app =>
        app.use((_req, res, next) => (isLocked ? res.sendStatus(401) : next())),
    });
    isLocked = true;
    await playFor(120);
    await waitFor(() => expect(failRead).toHaveBeenCalled());
    isLocked = false;

    await expectSynced({ sessions: [{ secondsPlayed: 120 }] });
    expect(getCurrentMedia().playing).toBe(true);
  });
});

describe('sleep timer', () => {
  test('stops at 15:00 on player events alone, saving until then', async () => {
    await renderPlayer('hour-audio');
    await setSleepTimer('15 min');
    await playFor(HOUR_SEC);

    expect(getCurrentMedia()).toMatchObject({
      playing: false,
      positionSec: 900,
    });
    await expectSynced({ sessions: [{ secondsPlayed: 900 }] });
  });

  test('nothing is saved in the 8 hours after it stops', async () => {
    const standIn = await renderPlayer('hour-audio');
    await setSleepTimer('30 min');
    await playFor(HOUR_SEC);
    await expectSynced({ sessions: [{ secondsPlayed: 1800 }] });
    const syncCount = countRequests(standIn, '/sync');

    advanceClock(8 * HOUR_SEC);
    await pressButton('Close the player');
    await screen.findByText('Title of free-audio');

    expect(countRequests(standIn, '/sync')).toBe(syncCount);
  });

  test('expiring in the same second as an item stops Play all', async () => {
    await renderPlayer('free-audio?queue=free-audio,hour-audio');
    await setSleepTimer('5 min');
    await playFor(299);
    await endMedia();

    expect(screen.queryByText(/Up next|Practice complete/)).toBeNull();
    expect(loadedMedia).toMatchObject([{ playing: false }]);
  });

  test('continues into the next item in the background', async () => {
    await renderPlayer('free-audio?queue=free-audio,hour-audio');
    await setSleepTimer('15 min');
    await moveAppToBackground();
    await playFor(300);
    await endMedia();
    await waitForSourceCount(2);
    await playFor(HOUR_SEC);

    expect(getCurrentMedia().positionSec).toBe(600);
  });
});

describe('stream', () => {
  test('each resume after the URL expires loads a new URL at the same position', async () => {
    const standIn = await renderPlayer('hour-video');
    await playFor(2470);
    for (const sourceCount of [2, 3, 4]) {
      const { positionSec } = getCurrentMedia();
      await pressButton('Pause');
      advanceClock(2 * HOUR_SEC);
      await pressButton('Play');
      await waitForSourceCount(sourceCount);

      expect(countRequests(standIn, '/stream')).toBe(sourceCount);
      expect(getCurrentMedia().positionSec).toBe(positionSec);
      await playFor(10);
    }
    await expectSynced({ sessions: [{ secondsPlayed: 2500 }] });
  });

  test('loads even if the membership changes during its request', async () => {
    let releaseRequest;
    await renderWithMedia('/play/hour-video', {
      routes: app =>
        app.get('/content/:id/stream', (_req, _res, next) => {
          releaseRequest = next;
        }),
    });
    await waitFor(() => expect(releaseRequest).toBeDefined());
    const { store } = screen.UNSAFE_getByType(Provider).props;
    await act(async () => store.dispatch(api.util.invalidateTags(['Gated'])));
    releaseRequest();

    await waitForSourceCount(1);
  });

  test('the retry count resets after successful playback', async () => {
    await renderPlayer('hour-audio');
    for (const sourceCount of [2, 3, 4]) {
      await playFor(10);
      await failMedia();
      await waitForSourceCount(sourceCount);
    }

    expect(getCurrentMedia().positionSec).toBe(30);
  });

  test('a media failure is sent to crash reports', async () => {
    const crashes = { identify: jest.fn(), record: jest.fn() };
    await renderPlayer('hour-video', { device: { crashes } });
    await failMedia();
    await waitForSourceCount(2);

    expect(crashes.record).toHaveBeenCalledWith(
      new Error('Media playback failed: decoder error'),
    );
  });

  test('after the plan lapses, playback continues until a retry opens the Paywall', async () => {
    const { account } = await renderPlayer('hour-video');
    account.entitlement.expiresAt = new Date(0).toISOString();
    await playFor(45);
    await failMedia();

    await waitFor(() => screen.UNSAFE_getByType(PaywallScreen));
    await expectSynced({ progress: [{ positionSec: 45 }] });
  });
});

test('Play all skips withdrawn and locked items', async () => {
  await renderPlayer(
    'free-video?queue=free-video,withdrawn,hour-video,free-audio',
    { status: 'expired' },
  );
  await screen.findByText('1 of 2');
  await endMedia();
  await pressButton('Play now');
  await waitForSourceCount(2);

  expect(getCurrentMedia().lockScreenMetadata.title).toBe(
    'Title of free-audio',
  );
});

test('the screen stays awake only while a video plays', async () => {
  await renderPlayer('hour-video');
  expect(isScreenKeptAwake()).toBe(true);
  await pressButton('Pause');
  expect(isScreenKeptAwake()).toBe(false);
});

test('the next pose becomes the current pose at its start time', async () => {
  await renderPlayer('hour-video');
  await screen.findByText('Next: Child’s Pose');
  await playFor(130);

  expect(screen.getByText('Child’s Pose')).toBeVisible();
});

test('a pose of an avoided family can be skipped', async () => {
  await renderPlayer('hour-video', { avoided: ['kneeling'] });
  await playFor(120);
  await pressButton('Skip Child’s Pose');

  expect(getCurrentMedia().positionSec).toBe(200);
});
