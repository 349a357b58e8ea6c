import type { NoticeChange } from '@remanso/core/validation/publishingNotices';
import { map, sortBy, uniqBy } from 'lodash-es';
import type { SampleItem } from './catalog/item';
import { daysBefore } from './daysBefore';
import type { Words } from './words';

interface Announcement {
  id: string;
  title: Words;
  body: Words;
  /** The style of the classes that it links to; any, if absent. */
  style?: string;
  teacherIds: string[];
}

export const LAST_NOTICE_ID = 'welcome-to-remanso';

/** Newest first, a fortnight apart. */
const ANNOUNCEMENTS: Announcement[] = [
  {
    id: 'brighter-mornings',
    title: [
      'Brighter mornings, deeper rest',
      'Mañanas con más luz y un descanso más hondo',
    ],
    body: [
      'This fortnight brings a ten-minute standing flow, a half-hour nidra and our shortest course yet. Please also welcome Yaretzi Montalvo, who joins us from Puerto Escondido.',
      'Esta quincena llegan un flujo de pie de diez minutos, un nidra de media hora y nuestro curso más breve. Además, damos la bienvenida a Yaretzi Montalvo, que se une desde Puerto Escondido.',
    ],
    teacherIds: ['yaretzi-montalvo'],
  },
  {
    id: 'moonwater',
    title: ['Evenings with Moonwater', 'Noches de Agualuna'],
    body: [
      'Paloma Ibarrola’s evening style has new classes, and you will find them only on Remanso. Dim the lights and bring a blanket.',
      'El estilo nocturno de Paloma Ibarrola estrena clases, y solo las encontrarás en Remanso. Baja la luz y trae una manta.',
    ],
    style: 'moonwater',
    teacherIds: ['paloma-ibarrola'],
  },
  {
    id: 'sound-baths',
    title: ['Sound baths and a sleep timer', 'Baños de sonido y temporizador'],
    body: [
      'Ximena and Malik have recorded their singing bowls. Set the sleep timer in the player, and the sound fades out by itself.',
      'Ximena y Malik han grabado sus cuencos. Activa el temporizador del reproductor y el sonido se apagará solo.',
    ],
    style: 'sound-healing',
    teacherIds: ['ximena-arrieta', 'malik-thornbury'],
  },
  {
    id: 'ayurveda',
    title: ['Ayurveda for ordinary days', 'Ayurveda para los días corrientes'],
    body: [
      'Priya Nandakumar writes about tea, seasons and routines that fit a working week.',
      'Priya Nandakumar escribe sobre infusiones, estaciones y rutinas que caben en una semana de trabajo.',
    ],
    style: 'ayurveda',
    teacherIds: ['priya-nandakumar'],
  },
  {
    id: 'pose-timelines',
    title: ['Jump straight to a pose', 'Salta directamente a una postura'],
    body: [
      'Every video class now lists its poses. Tap one to play from there; these Iyengar classes are a good place to try it.',
      'Todas las clases en video muestran ya sus posturas. Toca una para empezar desde ahí; estas clases de Iyengar son ideales para probarlo.',
    ],
    style: 'iyengar',
    teacherIds: [],
  },
  {
    id: LAST_NOTICE_ID,
    title: ['What is a remanso?', '¿Qué es un remanso?'],
    body: [
      'It is the place where a river slows and the water clears. Lucía Ferrán made a style of it, and called it Stillwater.',
      'Es el lugar donde el río se detiene y el agua se aclara. Lucía Ferrán lo convirtió en un estilo y lo llamó Aguaquieta.',
    ],
    style: 'stillwater',
    teacherIds: ['lucia-ferran'],
  },
];

/** Each notice links to the newest classes of its day. */
export const noticesAbout = (items: SampleItem[], now: Date): NoticeChange[] =>
  ANNOUNCEMENTS.map(({ title, body, style, ...notice }, index) => {
    const ageDays = index * 14;
    const classes = items.filter(
      item => item.ageDays > ageDays && (!style || item.styles[0] === style),
    );
    return {
      ...notice,
      titleEn: title[0],
      titleEs: title[1],
      bodyEn: body[0],
      bodyEs: body[1],
      publishedAt: daysBefore(now, ageDays).toISOString(),
      contentIds: map(
        uniqBy(sortBy(classes, 'ageDays'), 'poster').slice(0, 4),
        'id',
      ),
    };
  });
