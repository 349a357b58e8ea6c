import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const LibraryScreen: FC = () => (
  <Page header={<TopBar title="Library" />} />
);
