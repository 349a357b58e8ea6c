import type { FC } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../theme';
import { Icon, type IconName } from '../common';

interface Props {
  icon?: IconName;
  isBusy?: boolean;
}

export const RowAccessory: FC<Props> = ({ icon, isBusy }) => {
  const { brand } = useColors();
  return isBusy ? (
    <ActivityIndicator aria-hidden color={brand} />
  ) : (
    icon && <Icon name={icon} tone="muted" />
  );
};
