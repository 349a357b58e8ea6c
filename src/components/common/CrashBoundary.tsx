import type { FC, PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useDevice } from '../../hooks/useDevice';
import { useAppDispatch } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { api } from '../../services/api';
import { EmptyNotice } from './EmptyNotice';
import { Page } from './Page';

const CrashFallback: FC<FallbackProps> = ({ resetErrorBoundary }) => {
  const { t } = useWords();
  return (
    <Page>
      <EmptyNotice
        icon="restart"
        title={t('common.crash.title')}
        line={t('common.crash.description')}
        action={{
          label: t('common.crash.restart'),
          onPress: resetErrorBoundary,
        }}
      />
    </Page>
  );
};

/** Reports a render error, and replaces `children` with a restart button. */
export const CrashBoundary: FC<PropsWithChildren> = ({ children }) => {
  const { crashes } = useDevice();
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={error => crashes.record(error as Error)}
      // A cached response may have caused the render error.
      onReset={() => dispatch(api.util.resetApiState())}
    >
      {children}
    </ErrorBoundary>
  );
};
