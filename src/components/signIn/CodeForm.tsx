import { yupResolver } from '@hookform/resolvers/yup';
import { codeSchema } from '@remanso/core/validation/signIn';
import { useState, type FC } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { FONTS } from '../../theme';
import { Button, FormField } from '../common';
import { CodeErrorNote } from './CodeErrorNote';

interface Props {
  submitLabel: string;
  onSubmit: (code: string) => Promise<{ error?: unknown }>;
}

export const CodeForm: FC<Props> = ({ submitLabel, onSubmit }) => {
  const { t } = useWords();
  const [error, setError] = useState<unknown>();
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const handleEnter = handleSubmit(async ({ code }) => {
    setError(undefined);
    setError((await onSubmit(code)).error);
  });

  return (
    <>
      <FormField
        autoFocus
        control={control}
        name="code"
        icon="lock-outline"
        label={t('account.code.label')}
        invalidText={t('account.code.invalid')}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        onSubmitEditing={handleEnter}
      />
      <CodeErrorNote error={error} />
      <Button
        label={submitLabel}
        busy={formState.isSubmitting}
        onPress={handleEnter}
      />
    </>
  );
};

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.semiBold, fontSize: 22, letterSpacing: 6 },
});
