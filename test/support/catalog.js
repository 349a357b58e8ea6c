import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { publish } from '../../backend/src/publishing/catalog/publish';
import { storeMedia } from '../../backend/src/publishing/media/store';
import { audioOf, videoOf } from './media';

const SPOKEN_TYPES = ['meditation', 'pranayama', 'sound-bath', 'mantra'];
const SUFFIXES = { en: 'En', es: 'Es' };
const WORDS = { en: 'Breathe in, slowly.', es: 'Inhala despacio.' };

/** Stores bytes as a `recording`, `image` or `captions`, and gives their key. */
export const storeBytes = async ({ context }, use, extension, bytes) => {
  const path = join(tmpdir(), `remanso-${randomUUID()}.${extension}`);
  await writeFile(path, bytes);
  const { key } = await storeMedia(context, use, path).finally(() => rm(path));
  return key;
};

/**
 * Publishes items with a default for all that is left out. An item takes any
 * field of `itemChangeSchema`, and these, from which its parts are made:
 * `format` (video, audio or text), `durationSec` (a number, or one a language),
 * `languages` and `captionLanguages`.
 */
export const publishItems = async (
  backend,
  items,
  { terms, teachers } = {},
) => {
  const keys = {};
  const recording = async (format, seconds) =>
    (keys[format + seconds] ??= await (format === 'audio'
      ? storeBytes(backend, 'recording', 'mp3', audioOf(seconds))
      : storeBytes(backend, 'recording', 'mp4', videoOf(seconds))));
  const captions = async language =>
    (keys[language] ??= await storeBytes(
      backend,
      'captions',
      'vtt',
      `WEBVTT\n\n00:00.000 --> 00:30.000\n${WORDS[language]}\n`,
    ));

  const withDefaults = async ({
    lessons,
    type = lessons ? 'course' : 'practice',
    format = (type === 'article' && 'text') ||
      (SPOKEN_TYPES.includes(type) ? 'audio' : 'video'),
    durationSec = 600,
    languages = ['en'],
    captionLanguages = [],
    publishedAt,
    ...fields
  }) => {
    const parts = {};
    for (const language of lessons ? [] : languages) {
      if (format === 'text') {
        parts[`body${SUFFIXES[language]}`] = `<p>${WORDS[language]}</p>`;
      } else {
        parts[`media${SUFFIXES[language]}`] = await recording(
          format,
          durationSec[language] ?? durationSec,
        );
      }
    }
    for (const language of captionLanguages) {
      parts[`captions${SUFFIXES[language]}`] = await captions(language);
    }
    return {
      type,
      titleEn: `Title of ${fields.id}`,
      teacher: 'Lucía Ferrer',
      publishedAt: publishedAt && new Date(publishedAt).toISOString(),
      lessons,
      ...parts,
      ...fields,
    };
  };

  const changes = [];
  for (const item of items) {
    changes.push(await withDefaults(item));
  }
  await publish(backend.context, { terms, teachers, items: changes });
};

/** Changes only the given fields of a published item. */
export const changeItem = (backend, id, fields) =>
  publish(backend.context, { items: [{ id, ...fields }] });

export const withdrawItem = (backend, id) =>
  changeItem(backend, id, { withdrawn: true });
