import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const SettingsScreen: FC = () => (
  <Page header={<TopBar title="Settings" />} />
);
