import type { Tokens } from '@remanso/core/model/account';
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Billing } from './billing';
import type { FileSaver } from './files';
import type { HtmlViewProps } from './htmlView';
import type { Sharing } from './sharing';
import type { ReminderScheduler } from './reminders';
import type { SocialPrompts } from './social';

export interface TokenVault {
  /** Null means that nothing is stored. A failed read rejects. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export interface Clock {
  /** The phone's time, in milliseconds since 1970. It may be wrong. */
  now(): number;
  /** Milliseconds that only move forward, whatever happens to the time. */
  elapsed(): number;
  timeZone(): string;
}

export interface CrashReports {
  identify(userId: string | null): void;
  record(error: Error): void;
}

export interface Headphones {
  /** Returns the way to stop listening. */
  onUnplugged(listener: () => void): () => void;
}

export interface GradientProps {
  /** From top to bottom. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** What an entry point hands to the app. */
export interface Device {
  apiUrl: string;
  clock: Clock;
  vault: TokenVault;
  social: SocialPrompts;
  billing: Billing;
  files: FileSaver;
  sharing: Sharing;
  reminders: ReminderScheduler;
  crashes: CrashReports;
  headphones: Headphones;
  /** Renders nothing on a platform without AirPlay. */
  AirPlayButton: ComponentType;
  Gradient: ComponentType<GradientProps>;
  HtmlView: ComponentType<HtmlViewProps>;
}
