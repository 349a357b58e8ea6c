import type { FC } from 'react';
import { useWords } from '../../hooks/useWords';
import { detailsOf, errorCode } from '../../services/http/RequestError';
import { Note } from '../common';

interface Props {
  error: unknown;
}

/** Shows why sending or verifying a code failed. Renders nothing without `error`. */
export const CodeErrorNote: FC<Props> = ({ error }) => {
  const { t, explain } = useWords();
  if (error === undefined) {
    return null;
  }
  const rateLimit = detailsOf<{ retryAfterSec: number }>(error, 'rate_limited');
  const text = rateLimit
    ? t('account.code.rateLimited', {
        count: Math.ceil(rateLimit.retryAfterSec / 60),
      })
    : explain(error);
  return <Note danger={errorCode(error) !== 'code_already_sent'} text={text} />;
};
