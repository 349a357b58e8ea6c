/** Runs in the page. Tracks the media element that played last, and adds an offset to the monotonic clock. */
const patchMediaAndClock = () => {
  const playback = { media: null, clockOffsetMs: 0 };
  window.playback = playback;

  const { play } = window.HTMLMediaElement.prototype;
  window.HTMLMediaElement.prototype.play = function () {
    playback.media = this;
    return play.call(this);
  };

  // With this API, axios times its cookie read by performance.now(), so each
  // clock step would time out a pending request.
  delete window.cookieStore;

  const now = performance.now.bind(performance);
  const { requestAnimationFrame } = window;
  performance.now = () => now() + playback.clockOffsetMs;
  window.requestAnimationFrame = callback =>
    requestAnimationFrame(time => callback(time + playback.clockOffsetMs));
};

/** Call before the app opens. The other helpers in this file depend on it. */
export const controlPlayback = page => page.addInitScript(patchMediaAndClock);

export const getMediaState = page =>
  page.evaluate(() => {
    const { src, currentTime, duration, paused, volume } =
      window.playback.media ?? {};
    return { src, currentTime, duration, paused, volume };
  });

/** Waits until the media's position advances. */
export const waitForPlayback = async page => {
  await page.waitForFunction(() => {
    const { media } = window.playback;
    return media?.readyState > 2 && !media.paused && !media.seeking;
  });
  const { currentTime } = await getMediaState(page);
  await page.waitForFunction(
    startSec => window.playback.media.currentTime > startSec,
    currentTime,
  );
};

/**
 * Simulates `seconds` of playback, or less if the media pauses, by advancing
 * the media and the monotonic clock together in steps of `stepSec`.
 */
export const playFor = async (page, seconds, { stepSec = 30 } = {}) => {
  await waitForPlayback(page);
  await page.evaluate(
    async ([totalSec, maxStepSec]) => {
      const { media } = window.playback;
      const endSec = Math.min(
        media.currentTime + totalSec,
        media.duration - 0.3,
      );
      while (!media.paused && media.currentTime < endSec - 0.01) {
        const nextSec = Math.min(media.currentTime + maxStepSec, endSec);
        window.playback.clockOffsetMs += (nextSec - media.currentTime) * 1000;
        media.currentTime = nextSec;
        const listeners = new AbortController();
        await new Promise(resolve =>
          ['seeked', 'emptied', 'error'].forEach(type =>
            media.addEventListener(type, resolve, { signal: listeners.signal }),
          ),
        );
        listeners.abort();
      }
    },
    [seconds, stepSec],
  );
};

/** Leaves the last 0.3 s to play in real time, so the `ended` event follows shortly. */
export const playToEnd = page => playFor(page, Infinity);

export const closePlayer = page =>
  page.getByRole('button', { name: 'Close the player' }).click();
