import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { BenefitChips } from '../components/catalog/BenefitChips';
import { Page } from '../components/common';
import { FitInvite } from '../components/fit/FitInvite';
import { WeekCard } from '../components/goals/WeekCard';
import {
  ContinueLearningRow,
  ContinuePracticingRow,
} from '../components/home/ContinueRows';
import { Greeting } from '../components/home/Greeting';
import { JoinInvite } from '../components/home/JoinInvite';
import {
  ForYouShelf,
  FreshShelf,
  MantraShelf,
} from '../components/home/Shelves';
import { useStartSearch } from '../hooks/explore/useStartSearch';
import { SCREENS } from '../navigation/screens';

export const HomeScreen: FC = () => {
  const navigation = useNavigation();
  const startSearch = useStartSearch();
  return (
    <Page header={<Greeting />}>
      <JoinInvite />
      <ContinuePracticingRow />
      <ContinueLearningRow />
      <WeekCard
        onPress={() =>
          navigation.navigate(SCREENS.tabs, { screen: SCREENS.progress })
        }
      />
      <BenefitChips onPress={benefit => startSearch({ benefit: [benefit] })} />
      <FreshShelf />
      <FitInvite />
      <ForYouShelf />
      <MantraShelf />
    </Page>
  );
};
