import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import type { PracticePull } from '../../hooks/practice/usePracticePull';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { EmptyNotice, Waiting, type IconName } from '../common';

interface Props {
  pull: PracticePull;
  icon: IconName;
  title: string;
  line: string;
}

/** An empty list, which is known to be empty only once the practice has loaded. */
export const NothingYet: FC<Props> = ({ pull, ...notice }) => {
  const { t } = useWords();
  const navigation = useNavigation();
  if (!pull.loaded) {
    return <Waiting error={pull.error} onRetry={pull.retry} />;
  }
  return (
    <EmptyNotice
      {...notice}
      action={{
        label: t('practice.findClass'),
        onPress: () =>
          navigation.navigate(SCREENS.tabs, { screen: SCREENS.explore }),
      }}
    />
  );
};
