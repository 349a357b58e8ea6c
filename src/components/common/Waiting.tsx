import type { FC } from 'react';
import { ErrorNotice } from './ErrorNotice';
import { Skeleton } from './Skeleton';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** Stands where an answer has not come: a skeleton, or why the request failed. */
export const Waiting: FC<Props> = ({ error, onRetry }) =>
  error ? (
    <ErrorNotice error={error} onRetry={onRetry} />
  ) : (
    <Skeleton rows={3} />
  );
