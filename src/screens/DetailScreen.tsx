import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const DetailScreen: FC = () => (
  <Page header={<TopBar title="Detail" />} />
);
