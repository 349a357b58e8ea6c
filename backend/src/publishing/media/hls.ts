import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, join, posix } from 'node:path';
import { parse, setOptions, type types } from 'hls-parser';
import { uniq } from 'lodash-es';
import { readUtf8 } from '../utf8';
import { unusable } from './source';

type Playlist = types.MasterPlaylist | types.MediaPlaylist;

const MAX_PLAYLIST_BYTES = 5_000_000;
const PLAIN_PATH = /^[^/:?#%\\][^:?#%\\]*$/;

// Players forgive small breaches of the standard, and real encoders make them.
setOptions({ silent: true });

export const isPlaylist = (name: string): boolean => /\.m3u8$/i.test(name);

const sizeOf = (folder: string, name: string): Promise<number> =>
  stat(join(folder, name)).then(
    file => (file.isFile() ? file.size : 0),
    () => 0,
  );

const readPlaylist = async (
  folder: string,
  name: string,
): Promise<Playlist> => {
  const small = (await sizeOf(folder, name)) <= MAX_PLAYLIST_BYTES;
  const text = small ? await readUtf8(join(folder, name)) : null;
  try {
    return parse(text ?? '');
  } catch {
    throw unusable(`${name} is not an HLS playlist`);
  }
};

const urisIn = (playlist: Playlist): (string | undefined)[] =>
  playlist.isMasterPlaylist
    ? playlist.variants
        .flatMap(one => [one, ...one.audio, ...one.video, ...one.subtitles])
        .map(({ uri }) => uri)
    : playlist.segments.flatMap(({ map, uri, key }) => [
        map?.uri,
        uri,
        key?.uri,
      ]);

/** The files that a playlist names, which must all be in the folder. */
const filesNamedBy = async (
  folder: string,
  name: string,
  playlist: Playlist,
): Promise<string[]> => {
  const files = [];
  for (const uri of uniq(urisIn(playlist)).filter(one => one !== undefined)) {
    // hls-parser returns the following tag as the `uri` of a variant that has none.
    if (typeof uri !== 'string') {
      throw unusable(`${name} has a variant without a playlist path`);
    }
    const file = posix.join(posix.dirname(name), uri);
    if (!PLAIN_PATH.test(uri) || file.startsWith('..')) {
      throw unusable(`${name} names ${uri}, which is not a path in its folder`);
    }
    if (!(await sizeOf(folder, file))) {
      throw unusable(`${name} names ${uri}, which is missing or empty`);
    }
    files.push(file);
  }
  return files;
};

const segmentsOf = async (folder: string, name: string): Promise<string[]> => {
  const playlist = await readPlaylist(folder, name);
  if (playlist.isMasterPlaylist || !playlist.endlist || !playlist.segments[0]) {
    throw unusable(`${name} is not a finished playlist of segments`);
  }
  return filesNamedBy(folder, name, playlist);
};

/** A folder's master playlist, or else its only playlist. */
export const findEntry = async (folder: string): Promise<string> => {
  const names = (await readdir(folder)).filter(
    name => isPlaylist(name) && !name.startsWith('.'),
  );
  const playlists = await Promise.all(
    names.map(name => readPlaylist(folder, name)),
  );
  const masters = names.filter((_, at) => playlists[at]!.isMasterPlaylist);
  const [entry, another] = masters.length ? masters : names;
  if (!entry || another) {
    throw unusable('an HLS folder needs exactly one master playlist (.m3u8)');
  }
  return join(folder, entry);
};

/** Every file that playing this playlist needs, besides itself. */
export const filesBehind = async (entryPath: string): Promise<string[]> => {
  const [folder, entry] = [dirname(entryPath), basename(entryPath)];
  const top = await readPlaylist(folder, entry);
  if (!top.isMasterPlaylist) {
    return segmentsOf(folder, entry);
  }
  const names = await filesNamedBy(folder, entry, top);
  const segments = await Promise.all(
    names.map(name => segmentsOf(folder, name)),
  );
  return uniq([...names, ...segments.flat()]);
};
