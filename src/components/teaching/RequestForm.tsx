import { yupResolver } from '@hookform/resolvers/yup';
import type { TeacherRequest } from '@remanso/core/model/teaching';
import {
  teacherRequestSchema,
  type TeacherCredentials,
} from '@remanso/core/validation/teaching';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useAccountQuery } from '../../services/account/AccountService';
import { useRequestTeacherStatusMutation } from '../../services/teaching/TeachingService';
import { SPACE } from '../../theme';
import {
  AppText,
  Button,
  DiscardChangesGuard,
  FormField,
  Note,
} from '../common';

interface Props {
  /** The previous request, which supplies the form's initial values. */
  request: TeacherRequest | null | undefined;
  onSent: () => void;
}

export const RequestForm: FC<Props> = ({ request, onSent }) => {
  const { t, explain } = useWords();
  const [sendRequest, { error }] = useRequestTeacherStatusMutation();
  const account = useAccountQuery();
  const { control, handleSubmit, setFocus, formState } =
    useForm<TeacherCredentials>({
      resolver: yupResolver(teacherRequestSchema),
      values: {
        school: request?.school ?? '',
        registryNumber: request?.registryNumber ?? '',
      },
      resetOptions: { keepDirtyValues: true },
    });

  const handleSend = handleSubmit(async credentials => {
    if ((await sendRequest(credentials)).data) {
      await account.refetch();
      onSent();
    }
  });

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="school"
        icon="school-outline"
        label={t('teaching.request.school')}
        invalidText={t('teaching.request.schoolInvalid')}
        maxLength={120}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('registryNumber')}
      />
      <FormField
        control={control}
        name="registryNumber"
        icon="card-account-details-outline"
        label={t('teaching.request.registryNumber')}
        invalidText={t('teaching.request.registryInvalid')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={handleSend}
      />
      <AppText variant="caption" tone="muted">
        {t('teaching.request.hint')}
      </AppText>
      {error && <Note danger text={explain(error)} />}
      <Button
        label={t('teaching.request.send')}
        busy={formState.isSubmitting}
        onPress={handleSend}
      />
      <DiscardChangesGuard hasUnsavedChanges={formState.isDirty} />
    </View>
  );
};

const styles = StyleSheet.create({ form: { gap: SPACE.cards } });
