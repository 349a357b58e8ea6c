import { basename, dirname } from 'node:path';
import type { MediaKind } from '@remanso/core/model/publishing';
import { Refusal } from '../../http/Refusal';

/** The files on disk that make up one recording, image or set of captions. */
export interface Source {
  kind: MediaKind;
  durationSec: number;
  folder: string;
  /** Relative to the folder. The first is the one that a player opens. */
  files: [string, ...string[]];
}

export interface Target {
  key: string;
  mediaDir: string;
  /** An empty folder to work in, so that the result moves into place whole. */
  draft: string;
}

/** How one use of media is checked, named and put under MEDIA_DIR. */
export interface MediaHandler {
  /** Refuses a file that members could not use. */
  read(path: string): Promise<Source>;
  keyOf(hash: string, source: Source): string;
  write(source: Source, target: Target): Promise<void>;
}

export const unusable = (reason: string): Refusal =>
  new Refusal('unusable_media', reason);

export const singleFile = (
  path: string,
  kind: MediaKind,
  durationSec = 0,
): Source => ({
  kind,
  durationSec,
  folder: dirname(path),
  files: [basename(path)],
});
