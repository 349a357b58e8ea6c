import { useNavigation } from '@react-navigation/native';
import { getTimeOfDay } from '@remanso/core/rules/timeOfDay';
import upperFirst from 'lodash/upperFirst';
import type { FC } from 'react';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { IconButton, TabTitle } from '../common';
import { UpdatesButton } from '../updates/UpdatesButton';

export const Greeting: FC = () => {
  const { t, date } = useWords();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <TabTitle
      title={t(`home.greeting.${getTimeOfDay(now.getHours())}`)}
      overline={upperFirst(
        date(now, { weekday: 'long', day: 'numeric', month: 'long' }),
      )}
    >
      <UpdatesButton />
      <IconButton
        icon="cog-outline"
        label={t('home.settings')}
        onPress={() => navigation.navigate(SCREENS.settings)}
      />
    </TabTitle>
  );
};
