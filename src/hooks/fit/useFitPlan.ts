import type { FitPart, FitPlan, FitQuery } from '@remanso/core/model/discovery';
import { useState } from 'react';
import {
  useFitQuery,
  useLazyFitQuery,
} from '../../services/discovery/DiscoveryService';
import { useToast } from '../useToast';
import { useWords } from '../useWords';

const MAX_TURNED_DOWN = 30;

interface FitPlanning {
  plan?: FitPlan;
  error: unknown;
  swapping: boolean;
  retry: () => void;
  swap: (part: FitPart) => Promise<void>;
}

export const useFitPlan = (wish: FitQuery): FitPlanning => {
  const { t } = useWords();
  const toast = useToast();
  const first = useFitQuery(wish, { refetchOnMountOrArgChange: true });
  const [ask, { isFetching }] = useLazyFitQuery();
  const [swapped, setSwapped] = useState<{ plan: FitPlan; skip: string[] }>();
  const plan = swapped?.plan ?? first.data;

  const swap = async (part: FitPart): Promise<void> => {
    const skip = [part.card.id, ...(swapped?.skip ?? [])].slice(
      0,
      MAX_TURNED_DOWN,
    );
    const keep = plan?.parts
      .filter(other => other !== part)
      .map(other => other.card.id);
    const { data, error } = await ask({ ...wish, swap: part.role, keep, skip });
    if (error) {
      toast.fail(error);
    } else if (data?.parts.length) {
      setSwapped({ plan: data, skip });
    } else {
      toast.warn(t('home.fit.noSwap'));
    }
  };

  return {
    plan,
    swap,
    swapping: isFetching,
    error: first.error,
    retry: first.refetch,
  };
};
