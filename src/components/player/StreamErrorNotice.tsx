import type { FC } from 'react';
import type { StreamError } from '../../hooks/player/useStream';
import { useWords } from '../../hooks/useWords';
import { EmptyNotice } from '../common';

const NOTICES = {
  offline: {
    icon: 'wifi-off',
    title: 'common.offline',
    retryHint: 'player.needsConnection',
  },
  unplayable: {
    icon: 'alert-circle-outline',
    title: 'player.unplayable',
    retryHint: 'player.positionSaved',
  },
  locked: {
    icon: 'lock-outline',
    title: 'catalog.locked',
    retryHint: undefined,
  },
  not_found: {
    icon: 'leaf-off',
    title: 'catalog.withdrawn',
    retryHint: undefined,
  },
} as const;

interface Props {
  error: StreamError;
  onRetry: () => void;
}

export const StreamErrorNotice: FC<Props> = ({ error, onRetry }) => {
  const { t } = useWords();
  const { icon, title, retryHint } = NOTICES[error];
  return (
    <EmptyNotice
      icon={icon}
      title={t(title)}
      line={retryHint && t(retryHint)}
      action={retryHint && { label: t('common.retry'), onPress: onRetry }}
    />
  );
};
