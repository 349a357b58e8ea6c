import type { FC } from 'react';
import {
  changeReminderSystem,
  readReminderSystem,
  type ReminderSystem,
} from '../device/browserReminders';
import { usePolled } from './usePolled';

const WHEN = new Intl.DateTimeFormat('en', {
  dateStyle: 'full',
  timeStyle: 'short',
});

const read = async (): Promise<ReminderSystem> => readReminderSystem();

const answer = (denies: boolean): void => {
  changeReminderSystem({ denies, settingsOpened: false });
  // A phone's app reads the permission again on its return from the settings.
  document.querySelector('iframe')?.contentWindow?.location.reload();
};

export const RemindersSection: FC = () => {
  const { asked, denies, settingsOpened, scheduled } =
    usePolled(read) ?? readReminderSystem();
  return (
    <section aria-label="Reminders">
      <h2>Reminders</h2>
      <p>
        {asked
          ? 'The phone’s notification permission:'
          : 'When the app asks, after the first goal, the phone will:'}
      </p>
      <div className="buttons">
        <button aria-pressed={!denies} onClick={() => answer(false)}>
          Allow
        </button>
        <button aria-pressed={denies} onClick={() => answer(true)}>
          Deny
        </button>
      </div>
      {settingsOpened && <strong>The app opened the system settings.</strong>}
      {scheduled.length === 0 && <p>Nothing is scheduled.</p>}
      <ul>
        {scheduled.map(({ id, at, title }) => (
          <li key={id}>
            <strong>{title}</strong>
            <p>{WHEN.format(at)}</p>
          </li>
        ))}
      </ul>
    </section>
  );
};
