import type { MembershipStatus, Plan } from '@remanso/core/model/membership';
import type { Profile } from '@remanso/core/validation/profile';
import type { TeacherCredentials } from '@remanso/core/validation/teaching';
import { map, range } from 'lodash-es';
import type { SampleItem } from '../catalog/item';
import { EXPIRED_EMAIL, MEMBER_EMAIL, TEACHER_EMAIL } from '../logins';
import { seeded } from '../random';
import { SHOWCASE } from '../showcase';

export interface Sitting {
  contentId: string;
  daysAgo: number;
  percent: number;
}

export interface Persona {
  email: string;
  profile: Profile;
  membership: { status: MembershipStatus; plan: Plan };
  sessionsAWeek: number;
  sittings: Sitting[];
  /** Each with the sittings at its lessons. */
  courses: { courseId: string; sittings: Sitting[] }[];
  savedIds: string[];
  credentials?: TeacherCredentials;
}

/** Who the test logins are, and what they have done. */
export const personasOf = (items: SampleItem[]): Persona[] => {
  const random = seeded('personas');
  const olderThan = (days: number): SampleItem[] =>
    items.filter(({ ageDays }) => ageDays > days);
  const classIds = map(
    olderThan(200).filter(
      ({ recording }) =>
        recording && recording.minutes >= 10 && recording.minutes <= 45,
    ),
    'id',
  );
  const [finished, begun, ...studied] = random.some(
    olderThan(700).filter(({ type }) => type === 'course'),
    8,
  );

  const practised = (days: number[], percent = 100): Sitting[] =>
    days.map(daysAgo => ({
      contentId: random.pick(classIds),
      daysAgo,
      percent,
    }));
  const someDays = (from: number, to: number): number[] =>
    range(from, to).filter(() => random.chance(0.45));
  const followed = (
    { id, lessons = [] }: SampleItem,
    lastDaysAgo: number,
    done = lessons.length,
  ): Persona['courses'][number] => ({
    courseId: id,
    sittings: lessons.slice(0, done).map((contentId, index) => ({
      contentId,
      daysAgo: lastDaysAgo + (done - 1 - index) * 4,
      percent: 100,
    })),
  });

  return [
    {
      email: MEMBER_EMAIL,
      profile: {
        displayName: 'Elena Marsh',
        language: 'en',
        level: 'intermediate',
        interests: ['calm', 'flexibility', 'sleep'],
      },
      membership: { status: 'active', plan: 'annual' },
      sessionsAWeek: 3,
      // Every other day meets the goal on whichever day the load falls. A holiday came before.
      sittings: [
        ...practised([1], 60),
        ...practised([3], 35),
        ...practised(range(5, 46, 2)),
        ...practised(someDays(58, 170)),
      ],
      courses: [followed(finished!, 18), followed(begun!, 8, 2)],
      savedIds: [SHOWCASE.deepRest.id, ...random.some(classIds, 11)],
    },
    {
      email: EXPIRED_EMAIL,
      profile: {
        displayName: 'Daniel Ortega',
        language: 'en',
        level: 'beginner',
        interests: ['mobility', 'strength'],
      },
      membership: { status: 'expired', plan: 'monthly' },
      sessionsAWeek: 2,
      sittings: practised(someDays(10, 60)),
      courses: [],
      savedIds: [SHOWCASE.sunriseStandingFlow.id, ...random.some(classIds, 4)],
    },
    {
      email: TEACHER_EMAIL,
      profile: {
        displayName: 'Camila Duarte',
        language: 'en',
        level: 'advanced',
        interests: ['focus', 'longevity'],
      },
      membership: { status: 'active', plan: 'annual' },
      sessionsAWeek: 4,
      sittings: practised(someDays(1, 90)),
      courses: studied.map((course, index) =>
        followed(course, 5 + index * 125),
      ),
      savedIds: random.some(classIds, 6),
      credentials: {
        school: 'Escuela de Yoga Río Claro',
        registryNumber: '204816',
      },
    },
  ];
};
