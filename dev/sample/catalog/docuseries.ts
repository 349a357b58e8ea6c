import type { Random } from '../random';
import { joined } from '../words';
import type { SampleItem } from './item';
import { practiceFrom } from './practices';
import { seriesOf } from './series';
import { DOCUMENTARIES } from './words/documentaries';
import type { PracticeStyleId } from './words/practiceWords';
import { SEQUENCES } from './words/sequences';
import { TEACHERS } from './words/teachers';

/** Each docuseries and its episodes. The first episode is free. */
export const docuseries = (random: Random): SampleItem[] =>
  DOCUMENTARIES.flatMap(({ episodes, ...series }, position) => {
    const common = { type: 'docuseries', spanish: 'full' } as const;
    const lessons = Object.entries(episodes).map(
      ([teacher, title], index): SampleItem => {
        const { styles, bio } = TEACHERS.find(({ id }) => id === teacher)!;
        const style = styles[0] as PracticeStyleId;
        const sequence = random.pick(
          SEQUENCES.filter(
            one => one.styles.includes(style) && one.video.minutes <= 20,
          ),
        );
        return {
          ...practiceFrom(sequence, style, sequence.benefits[0]!, random),
          ...common,
          id: `${series.id}-${index + 1}`,
          title,
          teacher,
          description: joined([
            bio,
            [
              'This episode follows one practice from beginning to end.',
              'Este episodio acompaña una práctica de principio a fin.',
            ],
          ]),
          isFree: index === 0,
          ageDays: position * 120 + 50 - index * 7,
        };
      },
    );
    return [
      {
        ...seriesOf(lessons),
        ...series,
        ...common,
        isFree: false,
        ageDays: position * 120 + 2,
      },
      ...lessons,
    ];
  });
