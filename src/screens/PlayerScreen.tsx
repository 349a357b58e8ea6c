import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const PlayerScreen: FC = () => (
  <Page header={<TopBar title="Player" />} />
);
