import type {
  Media,
  MediaKind,
  MediaUse,
} from '@remanso/core/model/publishing';
import type { Complain } from './plan';

export type MediaByKey = Map<string, Media>;

export const ITEM_MEDIA_FIELDS = [
  'poster',
  'mediaEn',
  'mediaEs',
  'captionsEn',
  'captionsEs',
] as const;

type MediaField = (typeof ITEM_MEDIA_FIELDS)[number] | 'photo';

export const USE_OF_FIELD: Record<MediaField, MediaUse> = {
  photo: 'image',
  poster: 'image',
  mediaEn: 'recording',
  mediaEs: 'recording',
  captionsEn: 'captions',
  captionsEs: 'captions',
};

const USE_OF_KIND: Record<MediaKind, MediaUse> = {
  video: 'recording',
  audio: 'recording',
  image: 'image',
  captions: 'captions',
};

export const checkMedia = (
  media: MediaByKey,
  field: MediaField,
  key: string | null,
  complain: Complain,
): void => {
  if (key === null) {
    return;
  }
  const kind = media.get(key)?.kind;
  if (!kind || USE_OF_KIND[kind] !== USE_OF_FIELD[field]) {
    complain(field, `no ${USE_OF_FIELD[field]} file is stored as “${key}”`);
  }
};
