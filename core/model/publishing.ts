import { RECORDING_KINDS } from './catalog';

export const MEDIA_USES = ['recording', 'image', 'captions'] as const;
export type MediaUse = (typeof MEDIA_USES)[number];

export const MEDIA_KINDS = [...RECORDING_KINDS, 'image', 'captions'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** A file, or an HLS folder. Its key follows from its content. */
export interface Media {
  key: string;
  kind: MediaKind;
  /** 0 for anything but a recording. */
  durationSec: number;
}

export type Section = 'terms' | 'teachers' | 'items';

export interface Fault {
  section: Section;
  /** The entry's place in its section, from 0. */
  index: number;
  field: string;
  message: string;
}

export interface Difference {
  section: Section;
  id: string;
  action: 'create' | 'update';
  /** What an update changes. */
  fields: string[];
}

export interface LoggedChange {
  id: number;
  at: string;
  action: string;
  subject: string;
  fields: string[];
  /** The e-mail of the member whom it concerns. */
  member: string | null;
}
