import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const AvoidedScreen: FC = () => (
  <Page header={<TopBar title="Avoided" />} />
);
