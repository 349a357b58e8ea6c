import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useSecondsUntil } from '../../hooks/account/useSecondsUntil';
import { useWords } from '../../hooks/useWords';
import { AppText, Button } from '../common';
import { CodeErrorNote } from './CodeErrorNote';

interface Props {
  resendAt: number;
  busy: boolean;
  error?: unknown;
  onResend: () => void;
}

export const ResendCode: FC<Props> = ({ resendAt, busy, error, onResend }) => {
  const { t } = useWords();
  const seconds = useSecondsUntil(resendAt);
  return (
    <>
      <CodeErrorNote error={error} />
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
