import { constants } from 'node:fs';
import { cp, rename, stat } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import { FilePathSource, HLS_FORMATS, Input, MP3, MP4, QTFF } from 'mediabunny';
import { Refusal } from '../../http/Refusal';
import { filesBehind, findEntry, isPlaylist } from './hls';
import { singleFile, unusable, type MediaHandler, type Source } from './source';

const MAX_DURATION_SEC = 24 * 3600;

const measure = async (input: Input, path: string): Promise<Source> => {
  const kind = (await input.getPrimaryVideoTrack()) ? 'video' : 'audio';
  const stated = (await input.getDurationFromMetadata()) ?? 0;
  const seconds = isPlaylist(path) ? stated : await input.computeDuration();
  // An MP3's header gives only an estimate.
  if (seconds < stated - 5 && (await input.getFormat()) !== MP3) {
    throw unusable('the recording is cut short: copy or export it again');
  }
  if (!(seconds >= 1 && seconds <= MAX_DURATION_SEC)) {
    throw unusable('a recording must run between a second and 24 hours');
  }
  return singleFile(path, kind, Math.round(seconds));
};

const probe = (path: string): Promise<Source> => {
  const input = new Input({
    formats: isPlaylist(path) ? HLS_FORMATS : [MP4, QTFF, MP3],
    source: new FilePathSource(path),
  });
  return measure(input, path)
    .catch(error => {
      throw error instanceof Refusal
        ? error
        : unusable('the recording is damaged, or is not what its name says');
    })
    .finally(() => input.dispose());
};

/** A lone file loses its name, so that renaming it makes no new recording. */
const storedName = (file: string, { files }: Source): string =>
  files.length > 1 ? file : `recording${extname(file).toLowerCase()}`;

export const recordingHandler: MediaHandler = {
  async read(path) {
    const entry = (await stat(path)).isDirectory()
      ? await findEntry(path)
      : path;
    if (!/\.(mp4|m4v|m4a|mp3|m3u8)$/i.test(entry)) {
      throw unusable('a recording must be MP4, M4A, MP3 or an HLS folder');
    }
    const rest = isPlaylist(entry) ? await filesBehind(entry) : [];
    const source = await probe(entry);
    return { ...source, files: [...source.files, ...rest] };
  },

  keyOf: (hash, source) =>
    `recordings/${hash}/${storedName(source.files[0], source)}`,

  async write(source, { key, draft, mediaDir }) {
    for (const file of source.files) {
      await cp(
        join(source.folder, file),
        join(draft, storedName(file, source)),
        { dereference: true, mode: constants.COPYFILE_FICLONE },
      );
    }
    await rename(draft, join(mediaDir, dirname(key))).catch(error => {
      // The same content is already in place.
      if (error.code !== 'ENOTEMPTY') {
        throw error;
      }
    });
  },
};
