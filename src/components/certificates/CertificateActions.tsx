import type { Certificate } from '@remanso/core/model/learning';
import { useRef, useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useDevice } from '../../hooks/useDevice';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import type { PngImage } from '../../types/sharing';
import { Button, Row } from '../common';
import { CertificateDocument } from './CertificateDocument';
import { PAGE_SIZE } from './certificateTheme';

type ExportAction = 'share' | 'save';

interface Props {
  certificate: Certificate;
}

/** Exports an unscaled, off-screen `CertificateDocument` as a PNG. */
export const CertificateActions: FC<Props> = ({ certificate }) => {
  const { t } = useWords();
  const { sharing, crashes } = useDevice();
  const toast = useToast();
  const documentRef = useRef<View>(null);
  const [pendingAction, setPendingAction] = useState<ExportAction>();

  const captureImage = async (): Promise<PngImage> => ({
    fileName: `remanso-${certificate.serial}.png`,
    base64: await captureRef(documentRef, {
      result: 'base64',
      // The iOS default, drawViewHierarchyInRect, gives a blank image for large views.
      useRenderInContext: true,
    }),
  });

  const exportImage = async (action: ExportAction): Promise<void> => {
    setPendingAction(action);
    try {
      const image = await captureImage();
      if (action === 'share') {
        await sharing.shareImage(image);
      } else if (await sharing.saveImage(image)) {
        toast.confirm(t('learning.certificate.saved'));
      }
    } catch (error) {
      crashes.record(error as Error);
      toast.warn(t('learning.certificate.failed'));
    } finally {
      setPendingAction(undefined);
    }
  };

  return (
    <Row wrap gap={SPACE.cards}>
      <Button
        icon="share-variant"
        label={t('learning.certificate.share')}
        busy={pendingAction === 'share'}
        disabled={pendingAction === 'save'}
        style={styles.button}
        onPress={() => exportImage('share')}
      />
      <Button
        kind="soft"
        icon="tray-arrow-down"
        label={t('learning.certificate.save')}
        busy={pendingAction === 'save'}
        disabled={pendingAction === 'share'}
        style={styles.button}
        onPress={() => exportImage('save')}
      />
      <CertificateDocument
        ref={documentRef}
        aria-hidden
        certificate={certificate}
        style={styles.offScreen}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  offScreen: { position: 'absolute', bottom: 0, left: -3 * PAGE_SIZE.width },
});
