import { StackActions, useNavigation } from '@react-navigation/native';
import type { FC, ReactNode } from 'react';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { useCertificatesQuery } from '../../services/learning/LearningService';
import { Button } from '../common';

interface Props {
  courseId: string;
  how?: 'push' | 'replace';
  /** Drawn while the member has no certificate for the course. */
  fallback: ReactNode;
}

export const CertificateButton: FC<Props> = ({
  courseId,
  how = 'push',
  fallback,
}) => {
  const { t } = useWords();
  const navigation = useNavigation();
  const id = useCertificatesQuery().data?.find(
    certificate => certificate.courseId === courseId,
  )?.id;
  if (!id) {
    return fallback;
  }
  return (
    <Button
      icon="certificate-outline"
      label={t('learning.certificate.view')}
      onPress={() =>
        navigation.dispatch(StackActions[how](SCREENS.certificate, { id }))
      }
    />
  );
};
