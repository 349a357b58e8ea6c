import type { FC } from 'react';
import {
  readNotificationState,
  updateNotificationState,
  type NotificationState,
} from '../device/browserReminders';
import { usePolled } from './usePolled';

const TIME_FORMAT = new Intl.DateTimeFormat('en', {
  dateStyle: 'full',
  timeStyle: 'short',
});

const pollState = async (): Promise<NotificationState> =>
  readNotificationState();

const setPermissionDenied = (isDenied: boolean): void => {
  updateNotificationState({ isDenied, wereSettingsOpened: false });
  // The app reads the permission only at launch and on return to the foreground.
  document.querySelector('iframe')?.contentWindow?.location.reload();
};

export const RemindersSection: FC = () => {
  const { wasPermissionRequested, isDenied, wereSettingsOpened, scheduled } =
    usePolled(pollState) ?? readNotificationState();
  return (
    <section aria-label="Reminders">
      <h2>Reminders</h2>
      <p>
        {wasPermissionRequested
          ? 'The phone’s notification permission:'
          : 'When the app asks, after the first goal, the phone will:'}
      </p>
      <div className="buttons">
        <button
          aria-pressed={!isDenied}
          onClick={() => setPermissionDenied(false)}
        >
          Allow
        </button>
        <button
          aria-pressed={isDenied}
          onClick={() => setPermissionDenied(true)}
        >
          Deny
        </button>
      </div>
      {wereSettingsOpened && (
        <strong>The app opened the system settings.</strong>
      )}
      {scheduled.length === 0 && <p>Nothing is scheduled.</p>}
      <ul>
        {scheduled.map(({ id, timestamp, title }) => (
          <li key={id}>
            <strong>{title}</strong>
            <p>{TIME_FORMAT.format(timestamp)}</p>
          </li>
        ))}
      </ul>
    </section>
  );
};
