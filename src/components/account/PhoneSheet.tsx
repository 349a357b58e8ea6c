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
import { AppText, Button, FormField, Sheet } from '../common';
import { CodeErrorNote } from '../signIn/CodeErrorNote';
import { CodeForm } from '../signIn/CodeForm';
import { ResendCode } from '../signIn/ResendCode';

interface Props {
  open: boolean;
  phone: string | null;
  onClose: () => void;
}

/** The typed number and a pending code request survive a dismissal of the sheet. */
export const PhoneSheet: FC<Props> = ({ open, phone, onClose }) => {
  const { t } = useWords();
  const { sent, ask, startOver, ...codeRequest } = useCodeRequest(
    useTextCodeMutation(),
  );
  const [confirmPhone] = useConfirmPhoneMutation();
  const [removePhone, removal] = useRemovePhoneMutation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(phoneNumberSchema),
    values: { phone: phone ?? '' },
  });

  const closeOnSuccess = (result: { error?: unknown }): typeof result => {
    if (!result.error) {
      onClose();
      startOver();
    }
    return result;
  };

  return (
    <Sheet open={open} title={t('account.phone.title')} onClose={onClose}>
      {sent ? (
        <>
          <AppText tone="muted">
            {t('account.phone.sent', sent.request)}
          </AppText>
          <CodeForm
            key={sent.resendAt}
            submitLabel={t('account.phone.confirm')}
            onSubmit={code =>
              confirmPhone({ ...sent.request, code }).then(closeOnSuccess)
            }
          />
          <ResendCode
            {...codeRequest}
            resendAt={sent.resendAt}
            onResend={() => ask(sent.request)}
          />
          <Button
            kind="plain"
            label={t('account.phone.other')}
            onPress={startOver}
          />
        </>
      ) : (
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
          <CodeErrorNote error={codeRequest.error ?? removal.error} />
          <Button
            label={t('account.code.send')}
            busy={codeRequest.busy}
            onPress={handleSubmit(ask)}
          />
          {phone && (
            <Button
              kind="danger"
              label={t('account.phone.remove')}
              busy={removal.isLoading}
              onPress={() => removePhone().then(closeOnSuccess)}
            />
          )}
        </>
      )}
    </Sheet>
  );
};
