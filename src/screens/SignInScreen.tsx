import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const SignInScreen: FC = () => (
  <Page header={<TopBar title="SignIn" />} />
);
