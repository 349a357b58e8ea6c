import type { Certificate } from '@remanso/core/model/learning';
import clamp from 'lodash/clamp';
import type { FC, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { FixedColors, LIGHT } from '../../theme';
import { Logo, Row } from '../common';
import { CertificateFields } from './CertificateFields';
import { CertificateFooter } from './CertificateFooter';
import { CertificateText } from './CertificateText';
import { CERTIFICATE_COLORS, PAGE_MARGIN, PAGE_SIZE } from './certificateTheme';

const MAX_LENGTH_AT_FULL_SIZE = 18;
const MIN_FONT_SCALE = 0.55;

/** Scales the font down for long `text`, keeping its rendered area roughly constant. */
const fitFontSize = (text: string, maxFontSize: number): number => {
  const scale = Math.sqrt(MAX_LENGTH_AT_FULL_SIZE / text.length);
  return Math.round(maxFontSize * clamp(scale, MIN_FONT_SCALE, 1));
};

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
          <FixedColors value={LIGHT}>
            <Logo size={60} />
          </FixedColors>
          <CertificateText fontSize={34} font="extraBold" color="brand">
            Remanso
          </CertificateText>
        </Row>
        <View>
          <CertificateText uppercase fontSize={62} color="brand">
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
          <CertificateText
            fontSize={fitFontSize(name, 64)}
            font="bold"
            color="text"
          >
            {name}
          </CertificateText>
          <View style={styles.divider} />
          <CertificateText fontSize={26}>
            {t('learning.certificate.forCompleting')}
          </CertificateText>
          <CertificateText
            fontSize={fitFontSize(courseTitle, 46)}
            font="semiBold"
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
      <View style={styles.innerBorder} />
      <View style={styles.outerBorder} />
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
  outerBorder: {
    position: 'absolute',
    inset: PAGE_MARGIN - 11,
    borderWidth: 4,
    borderColor: CERTIFICATE_COLORS.accent,
  },
  innerBorder: {
    position: 'absolute',
    inset: PAGE_MARGIN,
    borderWidth: 2,
    borderColor: CERTIFICATE_COLORS.brand,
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
    height: 2,
    alignSelf: 'center',
    marginTop: 4,
    marginBottom: 16,
    backgroundColor: CERTIFICATE_COLORS.accent,
  },
});
