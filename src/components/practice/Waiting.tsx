import type { FC } from 'react';
import { ErrorNotice, Skeleton } from '../common';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** In place of practice records that the phone does not have yet. */
export const Waiting: FC<Props> = ({ error, onRetry }) =>
  error ? (
    <ErrorNotice error={error} onRetry={onRetry} />
  ) : (
    <Skeleton rows={3} />
  );
