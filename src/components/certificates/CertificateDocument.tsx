import type { Certificate } from '@remanso/core/model/learning';
import type { FC, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { ColorsContext, LIGHT } from '../../theme';
import { Logo, Row } from '../common';
import { CertificateBorder } from './CertificateBorder';
import { CertificateFields } from './CertificateFields';
import { CertificateFooter } from './CertificateFooter';
import { CertificateText } from './CertificateText';
import { CERTIFICATE_COLORS, PAGE_MARGIN, PAGE_SIZE } from './certificateTheme';
import { fitText } from './fitText';

interface Props extends ViewProps {
  certificate: Certificate;
  ref?: Ref<View>;
}

/** Never truncates text: the view grows past `PAGE_SIZE.height` if necessary. */
export const CertificateDocument: FC<Props> = ({
  certificate,
  style,
  ...viewProps
}) => {
  const { t, pick } = useWords();
  const { name, teacherName } = certificate;
  const courseTitle = pick(certificate.courseTitle);

  return (
    <View collapsable={false} style={[styles.page, style]} {...viewProps}>
      <View style={styles.body}>
        <Row gap={14} style={styles.brand}>
          <ColorsContext value={LIGHT}>
            <Logo size={60} />
          </ColorsContext>
          <CertificateText fontSize={34} font="extraBold" color="brand">
            Remanso
          </CertificateText>
        </Row>
        <View>
          <CertificateText uppercase fontSize={66} font="serif" color="brand">
            {t('learning.certificate.title')}
          </CertificateText>
          <CertificateText uppercase fontSize={24} font="semiBold">
            {t('learning.certificate.subheading')}
          </CertificateText>
        </View>
        <View style={styles.award}>
          <CertificateText fontSize={26}>
            {t('learning.certificate.awardedTo')}
          </CertificateText>
          <CertificateText {...fitText(name, 72)} font="serif" color="text">
            {name}
          </CertificateText>
          <View style={styles.divider} />
          <CertificateText fontSize={26}>
            {t('learning.certificate.forCompleting')}
          </CertificateText>
          <CertificateText
            {...fitText(courseTitle, 50)}
            font="serif"
            color="brand"
          >
            {courseTitle}
          </CertificateText>
          {teacherName && (
            <CertificateText fontSize={26}>
              {t('learning.certificate.taughtBy', { name: teacherName })}
            </CertificateText>
          )}
        </View>
        <CertificateFields certificate={certificate} />
      </View>
      <CertificateFooter certificate={certificate} />
      <CertificateBorder />
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    width: PAGE_SIZE.width,
    minHeight: PAGE_SIZE.height,
    padding: PAGE_MARGIN,
    backgroundColor: CERTIFICATE_COLORS.background,
  },
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 16,
    paddingTop: 48,
    paddingBottom: 28,
    paddingHorizontal: 44,
  },
  brand: { justifyContent: 'center' },
  award: { gap: 4 },
  divider: {
    width: 360,
    height: 3,
    alignSelf: 'center',
    marginTop: 8,
    marginBottom: 16,
    backgroundColor: CERTIFICATE_COLORS.accent,
  },
});
