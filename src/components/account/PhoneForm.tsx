import { yupResolver } from '@hookform/resolvers/yup';
import { phoneNumberSchema } from '@remanso/core/validation/signIn';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useCodeRequest } from '../../hooks/account/useCodeRequest';
import { useWords } from '../../hooks/useWords';
import {
  useConfirmPhoneMutation,
  useRemovePhoneMutation,
  useTextCodeMutation,
} from '../../services/account/AccountService';
import { AppText, Button, FormField, Note } from '../common';
import { CodeForm } from '../signIn/CodeForm';
import { ResendCode } from '../signIn/ResendCode';

interface Props {
  phone: string | null;
  onDone: () => void;
}

export const PhoneForm: FC<Props> = ({ phone, onDone }) => {
  const { t, explain } = useWords();
  const { sent, ask, startOver, ...asking } = useCodeRequest(
    useTextCodeMutation(),
  );
  const [confirm] = useConfirmPhoneMutation();
  const [remove, removing] = useRemovePhoneMutation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(phoneNumberSchema),
    defaultValues: { phone: phone ?? '' },
  });
  const error = asking.error ?? removing.error;

  const finish = (reply: { error?: unknown }): typeof reply => {
    if (!reply.error) {
      onDone();
    }
    return reply;
  };

  if (sent) {
    return (
      <>
        <AppText tone="muted">{t('account.phone.sent', sent.request)}</AppText>
        <CodeForm
          key={sent.resendAt}
          submitLabel={t('account.phone.confirm')}
          onSubmit={code => confirm({ ...sent.request, code }).then(finish)}
        />
        <ResendCode
          {...asking}
          resendAt={sent.resendAt}
          onResend={() => ask(sent.request)}
        />
        <Button
          kind="plain"
          label={t('account.phone.other')}
          onPress={startOver}
        />
      </>
    );
  }

  return (
    <>
      <AppText tone="muted">{t('account.phone.why')}</AppText>
      <FormField
        control={control}
        name="phone"
        icon="cellphone"
        label={t('account.phone.label')}
        invalidText={t('account.phone.invalid')}
        placeholder="+34 612 345 678"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={handleSubmit(ask)}
      />
      {error !== undefined && <Note danger text={explain(error)} />}
      <Button
        label={t('account.code.send')}
        busy={asking.busy}
        onPress={handleSubmit(ask)}
      />
      {phone && (
        <Button
          kind="danger"
          label={t('account.phone.remove')}
          busy={removing.isLoading}
          onPress={() => remove().then(finish)}
        />
      )}
    </>
  );
};
