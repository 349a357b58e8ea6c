import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const TeacherRequestScreen: FC = () => (
  <Page header={<TopBar title="TeacherRequest" />} />
);
