import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const OnboardingScreen: FC = () => (
  <Page header={<TopBar title="Onboarding" />} />
);
