import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const CourseScreen: FC = () => (
  <Page header={<TopBar title="Course" />} />
);
