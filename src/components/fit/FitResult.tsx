import { useNavigation } from '@react-navigation/native';
import type { FitQuery } from '@remanso/core/model/discovery';
import { wholeMinutes } from '@remanso/core/rules/duration';
import type { FC } from 'react';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useFitPlan } from '../../hooks/fit/useFitPlan';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { ContentRow } from '../catalog/ContentRow';
import {
  Button,
  EmptyNotice,
  ErrorNotice,
  IconButton,
  Section,
  Skeleton,
} from '../common';

export const FitResult: FC<FitQuery> = wish => {
  const { t } = useWords();
  const words = useCardWords();
  const navigation = useNavigation();
  const { plan, error, swapping, retry, swap } = useFitPlan(wish);

  if (!plan) {
    return error ? (
      <ErrorNotice error={error} onRetry={retry} />
    ) : (
      <Skeleton rows={3} height={80} />
    );
  }
  const queue = plan.parts.map(part => part.card.id);
  const [id] = queue;
  if (!id) {
    return (
      <EmptyNotice
        icon="timer-sand-empty"
        title={t('home.fit.none')}
        line={t('home.fit.noneLine')}
      />
    );
  }

  const count = wholeMinutes(plan.totalSec);
  const theme = t(`catalog.benefits.${wish.benefit}`);
  const name = t('home.fit.name', { count, benefit: theme });
  return (
    <Section title={t('home.fit.plan', { count })}>
      {plan.parts.map(part => (
        <ContentRow
          key={part.role}
          compact
          card={part.card}
          line={`${t(`home.fit.roles.${part.role}`)} · ${words.length(part.card)}`}
          trailing={
            <IconButton
              icon="autorenew"
              tone="brand"
              label={t('home.fit.swap', { title: words.title(part.card) })}
              disabled={swapping}
              onPress={() => swap(part)}
            />
          }
        />
      ))}
      <Button
        icon="play"
        label={t('home.fit.playAll')}
        onPress={() =>
          navigation.navigate(SCREENS.player, {
            id,
            startSec: 0,
            queue,
            queueName: name,
          })
        }
      />
      <Button
        kind="outline"
        icon="playlist-plus"
        label={t('library.saveAsPlaylist')}
        onPress={() =>
          navigation.navigate(SCREENS.newPlaylist, {
            name,
            theme,
            itemIds: queue,
          })
        }
      />
    </Section>
  );
};
