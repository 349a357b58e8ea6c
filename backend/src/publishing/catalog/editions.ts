/** The fields that hold an item's parts in each language. */
export const EDITIONS = [
  {
    language: 'en',
    media: 'mediaEn',
    captions: 'captionsEn',
    timeline: 'timelineEn',
    body: 'bodyEn',
  },
  {
    language: 'es',
    media: 'mediaEs',
    captions: 'captionsEs',
    timeline: 'timelineEs',
    body: 'bodyEs',
  },
] as const;

export type Edition = (typeof EDITIONS)[number];
