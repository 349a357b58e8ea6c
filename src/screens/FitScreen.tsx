import type { FC } from 'react';
import { Page, TopBar } from '../components/common';

export const FitScreen: FC = () => <Page header={<TopBar title="Fit" />} />;
