import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);

if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
}

export const LAUNCH_OPTIONS = {
  executablePath,
  // A phone app needs no tap before it plays.
  args: ['--autoplay-policy=no-user-gesture-required'],
};
