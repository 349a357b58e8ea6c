import type { Certificate } from '@remanso/core/model/learning';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Fill, Row } from '../common';
import { CertificateArt } from './CertificateArt';
import { CertificateText } from './CertificateText';
import { CERTIFICATE_COLORS } from './certificateTheme';
import { QrCode } from './QrCode';

interface Props {
  certificate: Certificate;
}

export const CertificateFooter: FC<Props> = ({
  certificate: { serial, verifyUrl },
}) => {
  const { t } = useWords();
  const address = verifyUrl
    .replace(/^https?:\/\//, '')
    .replace(`/${serial}`, '');
  return (
    <View>
      <CertificateArt />
      <Row gap={24} style={styles.footer}>
        <Fill style={styles.text}>
          <CertificateText
            uppercase
            textAlign="left"
            fontSize={19}
            font="bold"
            color="accentLight"
          >
            {t('learning.certificate.serial')}
          </CertificateText>
          <CertificateText
            textAlign="left"
            fontSize={32}
            font="semiBold"
            color="background"
          >
            {serial}
          </CertificateText>
          <CertificateText textAlign="left" fontSize={22} color="background">
            {t('learning.certificate.verifyAt', { address })}
          </CertificateText>
        </Fill>
        <QrCode text={verifyUrl} size={128} />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    // Overlaps CertificateArt to avoid a subpixel gap when scaled.
    marginTop: -2,
    paddingTop: 8,
    paddingBottom: 32,
    paddingHorizontal: 44,
    backgroundColor: CERTIFICATE_COLORS.brand,
  },
  text: { gap: 4 },
});
