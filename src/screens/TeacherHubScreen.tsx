import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const TeacherHubScreen: FC = () => (
  <Page header={<TopBar title="TeacherHub" />} />
);
