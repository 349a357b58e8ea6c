import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const PlaylistScreen: FC = () => (
  <Page header={<TopBar title="Playlist" />} />
);
