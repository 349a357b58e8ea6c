import type { Certificate } from '@remanso/core/model/learning';
import { printedDay } from '@remanso/core/rules/printedDay';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Row } from '../common';
import { CertificateText } from './CertificateText';

interface FieldProps {
  label: string;
  value: string;
}

const Field: FC<FieldProps> = ({ label, value }) => (
  <View style={styles.field}>
    <CertificateText uppercase fontSize={18} font="bold">
      {label}
    </CertificateText>
    <CertificateText fontSize={26} font="semiBold" color="text">
      {value}
    </CertificateText>
  </View>
);

interface Props {
  certificate: Certificate;
}

export const CertificateFields: FC<Props> = ({
  certificate: { completedOn, ceuHours },
}) => {
  const { t, language } = useWords();
  return (
    <Row style={styles.fields}>
      <Field
        label={t('learning.certificate.date')}
        value={printedDay(completedOn, language)}
      />
      {ceuHours > 0 && (
        <Field
          label={t('learning.certificate.hours')}
          value={ceuHours.toLocaleString(language)}
        />
      )}
      <Field label={t('learning.certificate.provider')} value="Remanso" />
    </Row>
  );
};

const styles = StyleSheet.create({
  fields: { justifyContent: 'space-evenly' },
  field: { gap: 2 },
});
