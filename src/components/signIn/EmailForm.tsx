import { yupResolver } from '@hookform/resolvers/yup';
import type { CodeChannel } from '@remanso/core/model/signIn';
import { emailSchema, type CodeRequest } from '@remanso/core/validation/signIn';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useSignInMethodsQuery } from '../../services/account/SignInService';
import { Button, FormField } from '../common';
import { CodeErrorNote } from './CodeErrorNote';

interface Props {
  suggested?: string;
  busy: boolean;
  error?: unknown;
  onAsk: (request: CodeRequest) => void;
}

export const EmailForm: FC<Props> = ({
  suggested = '',
  busy,
  error,
  onAsk,
}) => {
  const { t, language } = useWords();
  const { data: methods } = useSignInMethodsQuery();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailSchema),
    values: { email: suggested },
  });
  const askBy = (channel: CodeChannel): (() => void) =>
    handleSubmit(({ email }) => onAsk({ email, channel, language }));

  return (
    <>
      <FormField
        control={control}
        name="email"
        icon="email-outline"
        label={t('account.signIn.email')}
        invalidText={t('account.signIn.emailInvalid')}
        placeholder={t('account.signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={askBy('email')}
      />
      <CodeErrorNote error={error} />
      <Button
        label={t('account.code.send')}
        busy={busy}
        onPress={askBy('email')}
      />
      {methods?.sms && (
        <Button
          kind="plain"
          label={t('account.signIn.textIt')}
          disabled={busy}
          style={styles.link}
          onPress={askBy('sms')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  link: { marginVertical: -10 },
});
