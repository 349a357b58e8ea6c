export const CODE_LENGTH = 6;
export const CODE_LIFE_MIN = 10;
export const RESEND_WAIT_SEC = 60;

/** A code always goes by e-mail. `sms` texts it as well. */
export const CODE_CHANNELS = ['email', 'sms'] as const;
export type CodeChannel = (typeof CODE_CHANNELS)[number];

export interface CodeSent {
  /** How long until another may be asked for. */
  retryAfterSec: number;
}

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** What a provider knows the app by. */
export interface ProviderClient {
  clientId: string;
  iosClientId?: string;
}

/** The ways in that the operator has set up, besides the e-mailed code. */
export interface SignInMethods {
  sms: boolean;
  providers: Partial<Record<Provider, ProviderClient>>;
}

/** The details of `email_proof_needed`. */
export interface PendingLink {
  ticket: string;
  email?: string;
}
