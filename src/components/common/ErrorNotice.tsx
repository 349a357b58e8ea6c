import type { FC } from 'react';
import { useWords } from '../../hooks/useWords';
import { errorCode } from '../../services/http/RequestError';
import { EmptyNotice } from './EmptyNotice';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export const ErrorNotice: FC<Props> = ({ error, onRetry }) => {
  const { t, explain } = useWords();
  const code = errorCode(error);
  if (code === 'not_found') {
    return (
      <EmptyNotice
        icon="leaf-off"
        title={explain(error)}
        line={t('common.notFoundLine')}
      />
    );
  }
  return (
    <EmptyNotice
      icon={code === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
      title={t(code === 'offline' ? 'common.offline' : 'common.failed')}
      line={explain(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
};
