import type { PoseCue, Recording } from './catalog';
import type { Language } from './language';

export interface CaptionTrack {
  language: Language;
  url: string;
}

/** One recording of an item, with the signed addresses that play it. */
export interface Stream extends Recording {
  url: string;
  expiresAt: string;
  captions: CaptionTrack[];
  timeline: PoseCue[];
}
