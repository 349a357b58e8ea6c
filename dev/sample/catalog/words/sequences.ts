import type { Benefit, ContentLevel } from '@remanso/core/model/catalog';
import type { Video } from '../../recordings/recording';
import { VIDEOS } from '../../recordings/videos';
import type { AreaId, PracticeStyleId } from './practiceWords';

/** What a class that uses a video can truthfully be tagged with. */
export interface Sequence {
  video: Video;
  styles: PracticeStyleId[];
  benefits: Benefit[];
  areas: AreaId[];
  level: ContentLevel;
  props: string[];
}

export const SEQUENCES: Sequence[] = [
  {
    video: VIDEOS.firstSteps,
    styles: ['hatha', 'gentle'],
    benefits: ['mobility', 'calm', 'waking-energised'],
    areas: ['spine', 'full-body'],
    level: 'beginner',
    props: [],
  },
  {
    video: VIDEOS.deskBreak,
    styles: ['gentle', 'hatha'],
    benefits: ['mobility', 'focus'],
    areas: ['shoulders', 'neck', 'back'],
    level: 'all',
    props: [],
  },
  {
    video: VIDEOS.salutation,
    styles: ['vinyasa', 'ashtanga', 'jivamukti'],
    benefits: ['waking-energised', 'strength'],
    areas: ['full-body', 'shoulders'],
    level: 'intermediate',
    props: [],
  },
  {
    video: VIDEOS.bedtime,
    styles: ['yin', 'restorative', 'moonwater'],
    benefits: ['sleep', 'calm'],
    areas: ['lower-back', 'hips'],
    level: 'all',
    props: ['blanket'],
  },
  {
    video: VIDEOS.core,
    styles: ['power', 'vinyasa', 'ember-flow'],
    benefits: ['strength', 'focus'],
    areas: ['core', 'arms'],
    level: 'intermediate',
    props: [],
  },
  {
    video: VIDEOS.spine,
    styles: ['gentle', 'somatic', 'hatha'],
    benefits: ['mobility', 'longevity'],
    areas: ['spine', 'back', 'neck'],
    level: 'beginner',
    props: ['blanket'],
  },
  {
    video: VIDEOS.sunrise,
    styles: ['vinyasa', 'hatha', 'slow-flow'],
    benefits: ['waking-energised', 'strength'],
    areas: ['legs', 'full-body'],
    level: 'beginner',
    props: ['blocks'],
  },
  {
    video: VIDEOS.kriya,
    styles: ['kundalini'],
    benefits: ['waking-energised', 'focus', 'longevity'],
    areas: ['spine', 'core'],
    level: 'all',
    props: ['cushion'],
  },
  {
    video: VIDEOS.balance,
    styles: ['hatha', 'vinyasa', 'iyengar'],
    benefits: ['focus', 'longevity', 'strength'],
    areas: ['ankles', 'feet', 'legs'],
    level: 'intermediate',
    props: ['blocks', 'wall'],
  },
  {
    video: VIDEOS.steady,
    styles: ['gentle', 'hatha', 'stillwater'],
    benefits: ['longevity', 'mobility'],
    areas: ['legs', 'knees'],
    level: 'beginner',
    props: ['wall'],
  },
  {
    video: VIDEOS.hips,
    styles: ['slow-flow', 'vinyasa', 'stillwater'],
    benefits: ['flexibility', 'mobility', 'calm'],
    areas: ['hips', 'quads'],
    level: 'all',
    props: ['blocks'],
  },
  {
    video: VIDEOS.hamstrings,
    styles: ['iyengar', 'hatha', 'slow-flow'],
    benefits: ['flexibility', 'mobility'],
    areas: ['hamstrings', 'calves', 'side-body'],
    level: 'beginner',
    props: ['strap', 'blocks'],
  },
  {
    video: VIDEOS.backbends,
    styles: ['jivamukti', 'vinyasa', 'ember-flow'],
    benefits: ['waking-energised', 'flexibility'],
    areas: ['back', 'spine', 'shoulders'],
    level: 'advanced',
    props: ['blocks'],
  },
  {
    video: VIDEOS.yinHips,
    styles: ['yin'],
    benefits: ['flexibility', 'calm', 'sleep'],
    areas: ['hips', 'lower-back'],
    level: 'beginner',
    props: ['bolster'],
  },
  {
    video: VIDEOS.arms,
    styles: ['power', 'ashtanga', 'ember-flow'],
    benefits: ['strength', 'focus'],
    areas: ['arms', 'wrists', 'core'],
    level: 'advanced',
    props: [],
  },
  {
    video: VIDEOS.standing,
    styles: ['iyengar', 'hatha'],
    benefits: ['strength', 'focus', 'longevity'],
    areas: ['legs', 'hips', 'side-body'],
    level: 'intermediate',
    props: ['blocks', 'strap'],
  },
  {
    video: VIDEOS.restore,
    styles: ['restorative', 'moonwater', 'yin'],
    benefits: ['sleep', 'calm'],
    areas: ['back', 'hips'],
    level: 'all',
    props: ['bolster', 'blanket'],
  },
  {
    video: VIDEOS.inversions,
    styles: ['sivananda', 'iyengar', 'jivamukti'],
    benefits: ['focus', 'strength'],
    areas: ['shoulders', 'core'],
    level: 'advanced',
    props: ['blanket', 'wall'],
  },
  {
    video: VIDEOS.longHolds,
    styles: ['yin', 'stillwater'],
    benefits: ['flexibility', 'calm', 'longevity'],
    areas: ['hips', 'spine', 'hamstrings'],
    level: 'intermediate',
    props: ['bolster', 'blocks'],
  },
  {
    video: VIDEOS.goldenHour,
    styles: ['vinyasa', 'jivamukti', 'ashtanga'],
    benefits: ['strength', 'waking-energised', 'flexibility'],
    areas: ['full-body', 'legs'],
    level: 'intermediate',
    props: ['blocks'],
  },
  {
    video: VIDEOS.longWay,
    styles: ['hatha', 'sivananda', 'slow-flow'],
    benefits: ['longevity', 'calm', 'flexibility'],
    areas: ['full-body', 'spine'],
    level: 'intermediate',
    props: ['blanket', 'strap'],
  },
];
