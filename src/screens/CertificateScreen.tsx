import type { FC } from 'react';
import { CertificateActions } from '../components/certificates/CertificateActions';
import { CertificatePreview } from '../components/certificates/CertificatePreview';
import {
  Card,
  Icon,
  ListRow,
  Page,
  TopBar,
  Waiting,
} from '../components/common';
import { useOpenLink } from '../hooks/useOpenLink';
import { useWords } from '../hooks/useWords';
import type { ScreenProps } from '../navigation/screens';
import { useCertificatesQuery } from '../services/learning/LearningService';

export const CertificateScreen: FC<ScreenProps<'Certificate'>> = ({
  route,
}) => {
  const { t } = useWords();
  const openLink = useOpenLink();
  const { data, error, isFetching, refetch } = useCertificatesQuery();
  const certificate = data?.find(({ id }) => id === route.params.id);
  const header = <TopBar title={t('learning.certificate.title')} />;

  if (!certificate) {
    const notFoundError = isFetching ? undefined : { code: 'not_found' };
    return (
      <Page header={header}>
        <Waiting error={error ?? notFoundError} onRetry={refetch} />
      </Page>
    );
  }
  return (
    <Page
      header={header}
      footer={<CertificateActions certificate={certificate} />}
    >
      <CertificatePreview certificate={certificate} />
      <Card rows>
        <ListRow
          role="link"
          icon="shield-check-outline"
          title={t('learning.certificate.verify')}
          line={t('learning.certificate.verifyLine')}
          trailing={<Icon name="open-in-new" size={20} tone="muted" />}
          onPress={() => openLink(certificate.verifyUrl)}
        />
      </Card>
    </Page>
  );
};
