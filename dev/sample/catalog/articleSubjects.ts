import { uniq } from 'lodash-es';
import type { PoseId } from '../art/poses';
import type { Subject } from '../art/scene';
import { nameOf } from '../terms';
import { capitalised, fill, joined, listed, midSentence } from '../words';
import { POSE_CUES } from './words/poseCues';
import { PRACTICE_STYLES, type PracticeStyleId } from './words/practiceWords';
import { SEQUENCES } from './words/sequences';
import {
  BREATHS,
  MEDITATIONS,
  NIDRA,
  type Technique,
} from './words/techniques';
import { THEMES, type ArticleSubject } from './words/themes';

const aboutPose = (pose: PoseId): ArticleSubject => {
  const { styles, benefits } = SEQUENCES.find(({ video }) =>
    video.poses.includes(pose),
  )!;
  return {
    name: nameOf(pose),
    style: styles[0]!,
    benefit: benefits[0]!,
    pictures: [pose],
    poses: [pose],
    about: joined([
      ['The instruction fits in one line.', 'La indicación cabe en una línea.'],
      POSE_CUES[pose].how,
      [
        'The rest is learned by staying for a few breaths.',
        'Lo demás se aprende quedándose unas respiraciones.',
      ],
    ]),
    tryThis: joined([
      [
        'There is always a gentler way in.',
        'Siempre hay una opción más amable.',
      ],
      POSE_CUES[pose].easier,
    ]),
  };
};

const aboutStyle = (style: PracticeStyleId): ArticleSubject => {
  const { video, benefits } = SEQUENCES.find(({ styles }) =>
    styles.includes(style),
  )!;
  const pictures = uniq(video.poses).slice(1, 4);
  return {
    name: capitalised(PRACTICE_STYLES[style].title),
    style,
    benefit: benefits[0]!,
    pictures,
    about: joined([
      PRACTICE_STYLES[style].about,
      [
        'A few classes will tell you more than any description.',
        'Unas pocas clases te dirán más que cualquier descripción.',
      ],
    ]),
    tryThis: fill(
      [
        'Three poses give the flavor: {poses}.',
        'Tres posturas para hacerte una idea: {poses}.',
      ],
      { poses: listed(pictures.map(pose => midSentence(nameOf(pose)))) },
    ),
  };
};

const aboutTechnique = (
  { id, benefits, how }: Technique,
  picture: Subject,
): ArticleSubject => ({
  name: nameOf(id),
  style: id,
  benefit: benefits[0]!,
  pictures: [picture],
  about: joined([
    ['The method is quickly told.', 'El método se explica enseguida.'],
    how,
    [
      'Simple is not the same as easy, so give it time.',
      'Sencillo no es lo mismo que fácil, así que dale tiempo.',
    ],
  ]),
  tryThis: [
    'Stay with it for ten breaths, then notice what has changed.',
    'Mantenlo diez respiraciones y observa qué ha cambiado.',
  ],
});

export const ARTICLE_SUBJECTS: ArticleSubject[] = [
  ...THEMES,
  ...(Object.keys(POSE_CUES) as PoseId[]).map(aboutPose),
  ...(Object.keys(PRACTICE_STYLES) as PracticeStyleId[]).map(aboutStyle),
  ...MEDITATIONS.map(technique => aboutTechnique(technique, 'meditator')),
  ...BREATHS.map(breath => ({
    ...aboutTechnique(breath, 'breath'),
    style: 'hatha',
    poses: [breath.id],
  })),
  aboutTechnique(NIDRA, 'savasana'),
];
