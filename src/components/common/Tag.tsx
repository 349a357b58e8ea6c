import type { FC } from 'react';
import { RADII, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props {
  label: string;
  icon?: IconName;
  danger?: boolean;
}

export const Tag: FC<Props> = ({ label, icon, danger }) => {
  const styles = useStyles();
  const tone = danger ? 'error' : 'brand';
  return (
    <Row gap={4} style={[styles.tag, danger && styles.danger]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="tag" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.button,
    backgroundColor: colors.tint,
  },
  danger: { backgroundColor: colors.errorTint },
  label: { flexShrink: 1 },
}));
