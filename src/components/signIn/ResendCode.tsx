import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useSecondsUntil } from '../../hooks/account/useSecondsUntil';
import { useWords } from '../../hooks/useWords';
import { errorCode } from '../../services/http/RequestError';
import { AppText, Button, Note } from '../common';

interface Props {
  resendAt: number;
  busy: boolean;
  error?: unknown;
  onResend: () => void;
}

export const ResendCode: FC<Props> = ({ resendAt, busy, error, onResend }) => {
  const { t, explain } = useWords();
  const seconds = useSecondsUntil(resendAt);
  return (
    <>
      {error !== undefined && (
        <Note
          danger={errorCode(error) !== 'code_already_sent'}
          text={explain(error)}
        />
      )}
      {seconds > 0 ? (
        <AppText variant="caption" tone="muted" centered style={styles.wait}>
          {t('account.code.resendIn', { seconds })}
        </AppText>
      ) : (
        <Button
          kind="soft"
          label={t('account.code.resend')}
          busy={busy}
          onPress={onResend}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  wait: { fontVariant: ['tabular-nums'] },
});
