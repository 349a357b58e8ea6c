import type { Logger } from 'pino';
import { signInAdapters, type SignInAdapters } from './auth/adapters';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import {
  createMembershipAdapters,
  type MembershipAdapters,
} from './membership/adapters';
import type { Settings } from './settings';

/** The outside world, as an entry point hands it in. */
export interface Adapters extends SignInAdapters, MembershipAdapters {
  log: Logger;
  mailer: Mailer;
  now: () => Date;
}

export const realAdapters = (settings: Settings, log: Logger): Adapters => ({
  log,
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  now: () => new Date(),
  ...signInAdapters(settings),
  ...createMembershipAdapters(settings),
});
