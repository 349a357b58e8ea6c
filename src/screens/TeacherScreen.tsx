import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const TeacherScreen: FC = () => (
  <Page header={<TopBar title="Teacher" />} />
);
