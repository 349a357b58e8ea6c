import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const ExploreScreen: FC = () => (
  <Page header={<TopBar title="Explore" />} />
);
