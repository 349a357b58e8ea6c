import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const UpdatesScreen: FC = () => (
  <Page header={<TopBar title="Updates" />} />
);
