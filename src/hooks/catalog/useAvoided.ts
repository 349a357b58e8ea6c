import type { ContentCard } from '@remanso/core/model/catalog';
import { selectAccount } from '../../store/account/accountSlice';
import { selectAvoidedPoses } from '../../store/catalog/selectors';
import { useAppSelector } from '../useStore';

/** The poses of a class that the member prefers to leave out. */
export const useAvoidedIn = (card: ContentCard): string[] => {
  const avoided = useAppSelector(selectAvoidedPoses);
  return card.poses.filter(pose => avoided.has(pose));
};

/** A search's `without`, while the member hides such classes. */
export const useHiddenPoses = (): string[] | undefined =>
  useAppSelector(state => {
    const { avoided, hideAvoided } = selectAccount(state)!.user;
    return hideAvoided && avoided.length > 0 ? avoided : undefined;
  });
