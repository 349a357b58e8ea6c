export interface Reminder {
  id: string;
  /** By the phone's clock, in milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  /** What the system's settings call this kind of notification. */
  category: string;
}

export interface Reminders {
  /** Whether the system lets the app notify. It never prompts. */
  isAllowed(): Promise<boolean>;
  /** Prompts, unless the system already has the answer. */
  ask(): Promise<boolean>;
  /** Replaces all that is scheduled. Calls take effect in order. */
  schedule(reminders: Reminder[]): Promise<void>;
  openSystemSettings(): Promise<void>;
}
