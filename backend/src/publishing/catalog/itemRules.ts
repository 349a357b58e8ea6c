import type { ContentType } from '@remanso/core/model/catalog';
import type { ItemRecord } from '@remanso/core/validation/publishing';
import { clockTime } from '../clock';
import { EDITIONS, type Edition } from './editions';
import { checkMedia, ITEM_MEDIA_FIELDS, type MediaByKey } from './mediaFields';
import type { Complain } from './plan';

const PRACTICE_SEC = { min: 3 * 60, max: 90 * 60 };

const RECORDING = {
  name: 'a recording',
  fields: ['mediaEn', 'mediaEs'],
} as const;
const BODY = { name: 'a body', fields: ['bodyEn', 'bodyEs'] } as const;
const LESSONS = { name: 'lessons', fields: ['lessons'] } as const;
type Part = typeof RECORDING | typeof BODY | typeof LESSONS;

/** An item is made of exactly one of its type's parts. */
const PARTS_OF: Record<ContentType, [Part, ...Part[]]> = {
  practice: [RECORDING],
  meditation: [RECORDING],
  pranayama: [RECORDING],
  'sound-bath': [RECORDING],
  mantra: [RECORDING, BODY],
  article: [BODY],
  lifestyle: [BODY, RECORDING],
  course: [LESSONS],
  challenge: [LESSONS],
  docuseries: [RECORDING, LESSONS],
};

const checkParts = (item: ItemRecord, complain: Complain): void => {
  const filled = ({ fields }: Part): string | undefined =>
    fields.find(field => item[field]?.length);
  const allowed = PARTS_OF[item.type];
  const main = allowed.find(filled);
  if (!main) {
    const names = allowed.map(({ name }) => name).join(' or ');
    return complain(allowed[0].fields[0], `this ${item.type} needs ${names}`);
  }
  for (const part of [RECORDING, BODY, LESSONS]) {
    const field = filled(part);
    if (field && part !== main) {
      complain(
        field,
        `this ${item.type} has ${main.name}, so it cannot also have ${part.name}`,
      );
    }
  }
};

const checkEdition = (
  item: ItemRecord,
  edition: Edition,
  media: MediaByKey,
  complain: Complain,
): void => {
  const key = item[edition.media];
  const starts = item[edition.timeline].map(({ startSec }) => startSec);
  if (item[edition.captions] && !item.mediaEn && !item.mediaEs) {
    complain(edition.captions, 'captions need a recording');
  }
  if (starts.length && !key) {
    complain(edition.timeline, 'a timeline needs a recording in its language');
  }
  const shared = starts.find((start, at) => start === starts[at - 1]);
  if (shared !== undefined) {
    complain(edition.timeline, `two poses start at ${clockTime(shared)}`);
  }
  const length = key && media.get(key)?.durationSec;
  if (!length) {
    return;
  }
  const late = starts.find(start => start >= length);
  if (late) {
    complain(
      edition.timeline,
      `a pose starts at ${clockTime(late)}, but the recording runs ${clockTime(length)}`,
    );
  }
  if (
    item.type === 'practice' &&
    (length < PRACTICE_SEC.min || length > PRACTICE_SEC.max)
  ) {
    complain(
      edition.media,
      `a practice runs 3 to 90 minutes, and this recording runs ${clockTime(length)}`,
    );
  }
};

export const checkItem = (
  item: ItemRecord,
  media: MediaByKey,
  complain: Complain,
): void => {
  if (!item.titleEn) {
    complain('titleEn', 'an item needs an English title');
  }
  checkParts(item, complain);
  for (const field of ITEM_MEDIA_FIELDS) {
    checkMedia(media, field, item[field], complain);
  }
  for (const edition of EDITIONS) {
    checkEdition(item, edition, media, complain);
  }
};
