import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const WelcomeScreen: FC = () => (
  <Page header={<TopBar title="Welcome" />} />
);
