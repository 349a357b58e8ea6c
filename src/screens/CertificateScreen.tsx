import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const CertificateScreen: FC = () => (
  <Page header={<TopBar title="Certificate" />} />
);
