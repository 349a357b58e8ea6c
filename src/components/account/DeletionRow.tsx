import { yupResolver } from '@hookform/resolvers/yup';
import { DELETION_WORD, deletionSchema } from '@remanso/core/validation/signIn';
import { useState, type FC } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount, useIsMember } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useDevice';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useWords } from '../../hooks/useWords';
import { useDeleteAccountMutation } from '../../services/account/AccountService';
import { AppText, Button, FormField, ListRow, Note, Sheet } from '../common';

export const DeletionRow: FC = () => {
  const { t, explain } = useWords();
  const { billing } = useDevice();
  const openLink = useOpenLink();
  const { store } = useAccount().entitlement;
  const canManageSubscription = useIsMember() && store === billing.storeName;
  const [open, setOpen] = useState(false);
  const [deleteAccount, deleting] = useDeleteAccountMutation();
  const form = useForm({
    resolver: yupResolver(deletionSchema),
    defaultValues: { word: '' },
  });
  const instruction = t('account.deletion.type', { word: DELETION_WORD });

  const handleOpen = (): void => {
    form.reset();
    deleting.reset();
    setOpen(true);
  };
  const handleDelete = form.handleSubmit(() => deleteAccount());

  return (
    <>
      <ListRow
        danger
        icon="delete-outline"
        title={t('account.deletion.title')}
        onPress={handleOpen}
      />
      <Sheet
        open={open}
        title={t('account.deletion.question')}
        footer={
          <>
            {deleting.error && <Note danger text={explain(deleting.error)} />}
            <Button
              kind="danger"
              label={t('account.deletion.confirm')}
              disabled={!form.formState.isValid}
              busy={deleting.isLoading}
              onPress={handleDelete}
            />
          </>
        }
        onClose={() => setOpen(false)}
      >
        <AppText tone="muted">{t('account.deletion.warning')}</AppText>
        <Note icon="credit-card-outline" text={t('account.deletion.store')} />
        {canManageSubscription && (
          <Button
            kind="outline"
            icon="open-in-new"
            label={t('membership.manage.title')}
            onPress={() => openLink(billing.manageUrl)}
          />
        )}
        <FormField
          control={form.control}
          name="word"
          label={instruction}
          invalidText={instruction}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Sheet>
    </>
  );
};
