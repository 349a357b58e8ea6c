import type { ContentCard } from '@remanso/core/model/catalog';
import {
  selectAvoidedPoses,
  selectHiddenPoses,
} from '../../store/catalog/selectors';
import { useAppSelector } from '../useStore';

/** The poses of a class that the member prefers to leave out. */
export const useAvoidedIn = (card: ContentCard): string[] => {
  const avoided = useAppSelector(selectAvoidedPoses);
  return card.poses.filter(pose => avoided.has(pose));
};

export const useHiddenPoses = (): string[] | undefined =>
  useAppSelector(selectHiddenPoses);
