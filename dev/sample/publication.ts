import type { MediaUse } from '@remanso/core/model/publishing';
import type {
  ItemChange,
  Publication,
} from '@remanso/core/validation/publishing';
import { memoize } from 'lodash-es';
import { drawPortrait } from './art/portrait';
import { drawPoster, type Poster } from './art/scene';
import { writeCaptions } from './catalog/captions';
import type { SampleItem } from './catalog/item';
import { TEACHERS } from './catalog/words/teachers';
import { daysBefore } from './daysBefore';
import { pathOf, timelineOf, type Recording } from './recordings/recording';
import { EXCLUSIVE_STYLES } from './terms';
import type { Words } from './words';

/** Keeps media, and answers with its key. */
export interface MediaShelf {
  file(use: MediaUse, path: string): Promise<string>;
  text(use: MediaUse, content: string): Promise<string>;
}

/** The sample items as an editor would send them, with all their media stored. */
export const publicationOf = async (
  items: SampleItem[],
  now: Date,
  shelf: MediaShelf,
): Promise<Required<Publication>> => {
  const posterKey = memoize((poster: Poster) =>
    shelf.text('image', drawPoster(poster)),
  );
  const recordingKey = memoize((recording: Recording) =>
    shelf.file('recording', pathOf(recording)),
  );
  const captionKeys = memoize(
    (recording: Recording, guidance?: Words) =>
      Promise.all(
        writeCaptions(recording, guidance).map(vtt =>
          shelf.text('captions', vtt),
        ),
      ),
    (recording, guidance) => `${recording.id} ${guidance}`,
  );

  const playableParts = async (
    recording: Recording,
    guidance: Words | undefined,
    spanish: SampleItem['spanish'],
  ): Promise<Partial<ItemChange>> => {
    const media = await recordingKey(recording);
    const [captionsEn, captionsEs] = await captionKeys(recording, guidance);
    const timeline =
      recording.kind === 'video'
        ? timelineOf(recording).map(({ poseId, startSec }) => ({
            pose: poseId,
            startSec,
          }))
        : [];
    return {
      mediaEn: media,
      timelineEn: timeline,
      captionsEn,
      ...(spanish !== 'none' && { captionsEs }),
      ...(spanish === 'full' && { mediaEs: media, timelineEs: timeline }),
    };
  };

  const changeOf = async ({
    title,
    description,
    body,
    poster,
    recording,
    guidance,
    spanish,
    ageDays,
    ...tags
  }: SampleItem): Promise<ItemChange> => ({
    ...tags,
    titleEn: title[0],
    descriptionEn: description[0],
    bodyEn: body?.[0],
    ...(spanish !== 'none' && {
      titleEs: title[1],
      descriptionEs: description[1],
      bodyEs: body?.[1],
    }),
    ...(recording && (await playableParts(recording, guidance, spanish))),
    poster: await posterKey(poster),
    publishedAt: daysBefore(now, ageDays).toISOString(),
  });

  const teachers = TEACHERS.map(async ({ id, name, bio, likeness }) => ({
    id,
    name,
    bioEn: bio[0],
    bioEs: bio[1],
    photo: await shelf.text('image', drawPortrait(likeness)),
  }));
  return {
    terms: EXCLUSIVE_STYLES,
    teachers: await Promise.all(teachers),
    items: await Promise.all(items.map(changeOf)),
  };
};
