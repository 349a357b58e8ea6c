import type { FC } from 'react';
import { IconDisc } from '../common';
import { Poster } from './Poster';

interface Props {
  url: string | null | undefined;
  size: number;
}

export const Portrait: FC<Props> = ({ url, size }) =>
  url ? (
    <Poster
      url={url}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  ) : (
    <IconDisc name="account" size={size} />
  );
