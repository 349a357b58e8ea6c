import type { CodeSent } from '@remanso/core/model/signIn';
import { useState } from 'react';
import { detailsOf } from '../../services/http/RequestError';
import { useDevice } from '../useDevice';

type Sending<Request> = readonly [
  send: (request: Request) => Promise<{ data?: CodeSent; error?: unknown }>,
  state: { isLoading: boolean; error?: unknown; reset(): void },
];

export interface CodeRequesting<Request> {
  /** Set once there is a code to enter. `resendAt` is in the clock's elapsed time. */
  sent?: { request: Request; resendAt: number; isNewCode: boolean };
  busy: boolean;
  error?: unknown;
  ask(request: Request): Promise<void>;
  startOver(): void;
}

export const useCodeRequest = <Request>([
  send,
  { isLoading, error, reset },
]: Sending<Request>): CodeRequesting<Request> => {
  const { clock } = useDevice();
  const [sent, setSent] = useState<CodeRequesting<Request>['sent']>();

  return {
    sent,
    busy: isLoading,
    error,
    async ask(request) {
      const reply = await send(request);
      // A code that was sent a moment ago is still the one to enter.
      const wait =
        reply.data ?? detailsOf<CodeSent>(reply.error, 'code_already_sent');
      if (wait) {
        setSent({
          request,
          isNewCode: !reply.error,
          resendAt: clock.elapsed() + wait.retryAfterSec * 1000,
        });
      }
    },
    startOver() {
      reset();
      setSent(undefined);
    },
  };
};
