export interface Reminder {
  id: string;
  /** Trigger time on the device clock, in milliseconds since the Unix epoch. */
  timestamp: number;
  title: string;
  body: string;
  /** Localized name of the Android notification channel. */
  channelName: string;
}

export interface ReminderScheduler {
  /** Reads the notification permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<boolean>;
  /** Replaces every scheduled reminder. Concurrent calls apply in call order. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  openSystemSettings(): Promise<void>;
}
