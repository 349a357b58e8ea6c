import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const ReaderScreen: FC = () => (
  <Page header={<TopBar title="Reader" />} />
);
