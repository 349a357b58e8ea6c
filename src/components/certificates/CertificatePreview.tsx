import type { Certificate } from '@remanso/core/model/learning';
import { useState, type FC } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SHADOWS } from '../../theme';
import { CertificateDocument } from './CertificateDocument';
import { CERTIFICATE_COLORS, PAGE_SIZE } from './certificateTheme';

interface Props {
  certificate: Certificate;
}

/** Scales `CertificateDocument` to the available width. */
export const CertificatePreview: FC<Props> = ({ certificate }) => {
  const [scale, setScale] = useState(0);
  const [documentHeight, setDocumentHeight] = useState(PAGE_SIZE.height);

  const handleContainerLayout = ({ nativeEvent }: LayoutChangeEvent): void =>
    setScale(nativeEvent.layout.width / PAGE_SIZE.width);

  const handleDocumentLayout = ({ nativeEvent }: LayoutChangeEvent): void =>
    setDocumentHeight(Math.max(nativeEvent.layout.height, PAGE_SIZE.height));

  return (
    <View
      style={[
        styles.container,
        { aspectRatio: PAGE_SIZE.width / documentHeight },
      ]}
      onLayout={handleContainerLayout}
    >
      <CertificateDocument
        certificate={certificate}
        style={[styles.document, { transform: [{ scale }] }]}
        onLayout={handleDocumentLayout}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: CERTIFICATE_COLORS.background,
    boxShadow: SHADOWS.hero,
  },
  document: { position: 'absolute', transformOrigin: 'left top' },
});
