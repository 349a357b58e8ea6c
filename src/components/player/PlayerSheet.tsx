import type { ComponentProps, FC } from 'react';
import { useScreenShape } from '../../hooks/player/useScreenShape';
import { Sheet } from '../common';

/** Remounts on rotation, because an open sheet keeps its offset from the previous window height. */
export const PlayerSheet: FC<ComponentProps<typeof Sheet>> = props => {
  const { isLandscape } = useScreenShape();
  return <Sheet key={isLandscape ? 'landscape' : 'portrait'} {...props} />;
};
