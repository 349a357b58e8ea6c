import { vi } from 'vitest';
import { createOfficeCommand } from '../../backend/office/office';

/**
 * Returns a function that runs `office` in this process against `backend` and
 * resolves to its stdout. `commandLine` is split on spaces; `args` are not.
 */
export const createOfficeRunner = backend => {
  vi.stubEnv('PUBLIC_URL', backend.url);
  vi.stubEnv('EDITOR_KEY', backend.context.settings.EDITOR_KEY);
  const logSpy = vi.spyOn(console, 'log').mockImplementation(() => {});

  return async (commandLine, ...args) => {
    logSpy.mockClear();
    await createOfficeCommand().parseAsync(
      [...commandLine.split(' '), ...args],
      { from: 'user' },
    );
    return logSpy.mock.calls.join('\n');
  };
};
