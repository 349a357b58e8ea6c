import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { FC } from 'react';
import { useColors, type Tone } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A benefit's colour, in place of a tone. */
  color?: string;
}

export const Icon: FC<Props> = ({ name, size = 24, tone = 'ink', color }) => {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
    />
  );
};
