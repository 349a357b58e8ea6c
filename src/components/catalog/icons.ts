import type {
  Benefit,
  ContentLevel,
  ContentType,
} from '@remanso/core/model/catalog';
import type { IconName } from '../common';

export const BENEFIT_ICONS: Record<Benefit, IconName> = {
  'waking-energised': 'weather-sunset-up',
  calm: 'waves',
  strength: 'arm-flex',
  focus: 'target',
  sleep: 'weather-night',
  flexibility: 'yoga',
  mobility: 'human-handsup',
  longevity: 'sprout',
};

export const LEVEL_ICONS: Record<ContentLevel, IconName> = {
  beginner: 'signal-cellular-1',
  intermediate: 'signal-cellular-2',
  advanced: 'signal-cellular-3',
  all: 'signal-cellular-outline',
};

export const TYPE_ICONS: Record<ContentType, IconName> = {
  practice: 'yoga',
  meditation: 'meditation',
  pranayama: 'weather-windy',
  article: 'text-box-outline',
  course: 'school-outline',
  challenge: 'flag-variant-outline',
  'sound-bath': 'bowl-outline',
  mantra: 'om',
  docuseries: 'movie-open-outline',
  lifestyle: 'leaf',
};
