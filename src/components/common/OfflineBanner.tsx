import type { FC } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { selectIsOnline } from '../../store/connection/selectors';
import { SPACE, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export const OfflineBanner: FC = () => {
  const styles = useStyles();
  const { t } = useWords();
  const online = useAppSelector(selectIsOnline);
  if (online) {
    return null;
  }
  return (
    <Row role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {t('common.offlineBanner')}
      </AppText>
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 6,
    backgroundColor: colors.hairline,
  },
  text: { flexShrink: 1 },
}));
