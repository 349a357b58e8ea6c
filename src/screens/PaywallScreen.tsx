import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const PaywallScreen: FC = () => (
  <Page header={<TopBar title="Paywall" />} />
);
