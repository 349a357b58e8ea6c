import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const ProgressScreen: FC = () => (
  <Page header={<TopBar title="Progress" />} />
);
