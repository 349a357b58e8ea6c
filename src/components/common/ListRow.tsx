import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsTextOversized } from '../../hooks/useLayout';
import { SPACE } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Fill, Row } from './Row';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends TouchableProps {
  icon?: IconName;
  title: string;
  line?: string;
  danger?: boolean;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

/** A row of a `<Card rows>`. */
export const ListRow: FC<ListRowProps> = ({
  icon,
  title,
  line,
  danger,
  leading,
  trailing,
  ...press
}) => {
  const isTextOversized = useIsTextOversized();
  const row = (
    <Row gap={SPACE.cards} style={styles.row}>
      {icon && !isTextOversized && (
        <IconDisc name={icon} size={36} danger={danger} />
      )}
      {leading}
      <Fill>
        <AppText variant="strong" tone={danger ? 'error' : 'ink'}>
          {title}
        </AppText>
        {!!line && (
          <AppText variant="caption" tone="muted">
            {line}
          </AppText>
        )}
      </Fill>
      {trailing ??
        (press.onPress && <Icon name="chevron-right" tone="muted" />)}
    </Row>
  );
  return press.onPress ? <Touchable {...press}>{row}</Touchable> : row;
};

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: SPACE.padding, paddingVertical: 10 },
});
