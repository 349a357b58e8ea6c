import type { FC } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII, SPACE, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';

interface Props {
  text: string;
  icon?: IconName;
  danger?: boolean;
}

/** A line of information, or an error, that stays where it applies. */
export const Note: FC<Props> = ({
  text,
  danger,
  icon = danger ? 'alert-circle-outline' : 'information-outline',
}) => {
  const styles = useStyles();
  useAnnouncement(danger ? text : undefined);
  return (
    <Row
      role={danger ? 'alert' : undefined}
      aria-live={danger ? undefined : 'polite'}
      gap={10}
      style={[styles.note, danger && styles.danger]}
    >
      <Icon name={icon} size={20} tone={danger ? 'error' : 'brand'} />
      <Fill>
        <AppText variant="caption" tone={danger ? 'error' : 'ink'}>
          {text}
        </AppText>
      </Fill>
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  note: {
    padding: SPACE.cards,
    borderRadius: RADII.button,
    backgroundColor: colors.tint,
  },
  danger: { backgroundColor: colors.errorTint },
}));
