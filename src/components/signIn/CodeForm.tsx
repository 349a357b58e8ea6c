import { yupResolver } from '@hookform/resolvers/yup';
import { codeSchema } from '@remanso/core/validation/signIn';
import { useState, type FC } from 'react';
import { useForm } from 'react-hook-form';
import { useWords } from '../../hooks/useWords';
import { Button, FormField, Note } from '../common';

interface Props {
  submitLabel: string;
  onSubmit: (code: string) => Promise<{ error?: unknown }>;
}

export const CodeForm: FC<Props> = ({ submitLabel, onSubmit }) => {
  const { t, explain } = useWords();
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
        icon="email-lock-outline"
        label={t('account.code.label')}
        invalidText={t('account.code.invalid')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={handleEnter}
      />
      {error !== undefined && <Note danger text={explain(error)} />}
      <Button
        label={submitLabel}
        busy={formState.isSubmitting}
        onPress={handleEnter}
      />
    </>
  );
};
