import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const HomeScreen: FC = () => <Page header={<TopBar title="Home" />} />;
