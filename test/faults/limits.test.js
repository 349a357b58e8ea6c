import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { CODE_LIFE_MIN } from '@remanso/core/model/signIn';
import { MAX_PLAYLISTS } from '@remanso/core/model/playlists';
import { urlLifeSec } from '@remanso/core/rules/playback';
import { newPlaylistSchema } from '@remanso/core/validation/playlists';
import { goalSchema, syncSchema } from '@remanso/core/validation/practice';
import { profileChangeSchema } from '@remanso/core/validation/profile';
import { itemChangeSchema } from '@remanso/core/validation/publishing';
import { noticeChangeSchema } from '@remanso/core/validation/publishingNotices';
import {
  grantSchema,
  publicationRequestSchema,
  uploadedFileSchema,
} from '@remanso/core/validation/publishingRequests';
import {
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import { identity, times } from 'lodash-es';
import { afterAll, describe, expect, test } from 'vitest';
import { LIMITS } from '../../backend/src/auth/limits';
import { contentQuery } from '../../backend/src/search/contentQuery';
import { createSocialRequest } from '../support/auth';
import { startTestBackend } from '../support/backend';
import { storeBytes } from '../support/catalog';
import { sendRequest } from './support/rawHttp';

const LIMITS_PAGE = readFileSync(
  new URL('../../docs/limits.md', import.meta.url),
  'utf8',
);

const backend = await startTestBackend();
afterAll(backend.close);

/** Returns the second cell of the table row whose first cell is `label`. */
const readDocumentedText = label =>
  LIMITS_PAGE.split('\n')
    .map(line => line.split('|').map(cell => cell.trim()))
    .find(cells => cells[1] === label)[2];

/** Returns the number that precedes `unit` in the row `label`. */
const readDocumentedLimit = (label, unit) => {
  const [, digits] = readDocumentedText(label).match(`([\\d,]+) ${unit}`);
  return Number(digits.replaceAll(',', ''));
};

describe('a documented field limit is the largest valid size', () => {
  const buildText = length => 'a'.repeat(length);
  const buildIds = count => times(count, index => `id${index}`);
  const buildTimeline = count =>
    times(count, startSec => ({ pose: 'tree', startSec }));
  const buildGoal = metric => target => ({
    metric,
    target,
    weekStartsOn: 'mon',
  });
  const playlist = newPlaylistSchema.fields;
  const profile = profileChangeSchema.fields;
  const item = itemChangeSchema.fields;
  const notice = noticeChangeSchema.fields;

  test.each([
    ['A practice sync', 'records', syncSchema.fields.sessions, buildIds],
    [
      'A search',
      'characters',
      contentQuery,
      length => ({ q: buildText(length) }),
    ],
    ['A search', 'values', contentQuery, count => ({ style: buildIds(count) })],
    ['Playlists', 'items', playlist.itemIds, buildIds],
    ["A playlist's name", 'characters', playlist.name, buildText],
    [
      "A playlist's theme and pose tags",
      'characters',
      playlist.theme,
      buildText,
    ],
    ["A playlist's theme and pose tags", 'tags', playlist.poseTags, buildIds],
    ['A weekly goal', 'sessions', goalSchema, buildGoal('sessions')],
    ['A weekly goal', 'minutes', goalSchema, buildGoal('minutes')],
    ['A display name', 'characters', profile.displayName, buildText],
    ['Avoided poses', 'poses', profile.avoided, buildIds],
    [
      'A sheet or publication',
      'items',
      publicationRequestSchema.fields.items,
      buildIds,
    ],
    [
      'A sheet or publication',
      'teachers',
      publicationRequestSchema.fields.teachers,
      buildIds,
    ],
    [
      'A sheet or publication',
      'terms',
      publicationRequestSchema.fields.terms,
      buildIds,
    ],
    [
      'An HLS directory',
      'levels',
      uploadedFileSchema.fields.path,
      depth => buildIds(depth + 1),
    ],
    ['An id', 'characters', item.id, buildText],
    ['A title', 'characters', item.titleEn, buildText],
    ["An item's description", 'characters', item.descriptionEn, buildText],
    ["An article's body", 'characters', item.bodyEn, buildText],
    ["An item's tags and timeline", 'tags', item.poses, buildIds],
    ["An item's tags and timeline", 'poses', item.timelineEn, buildTimeline],
    ['A course', 'lessons', item.lessons, buildIds],
    ['A notice', 'items', notice.contentIds, buildIds],
    ['A notice', 'teachers', notice.teacherIds, buildIds],
    ['A granted membership', 'days', grantSchema.fields.days, identity],
  ])('%s: %s', (label, unit, schema, buildValue) => {
    const limit = readDocumentedLimit(label, unit);
    expect(() => schema.validateSync(buildValue(limit))).not.toThrow();
    expect(() => schema.validateSync(buildValue(limit + 1))).toThrow();
  });
});

describe('a documented body limit is the largest accepted size', async () => {
  const { accessToken } = await backend.signUp();

  const sendPaddedBody = async (method, path, byteCount) => {
    const { status } = await sendRequest(backend.url, {
      method,
      path,
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/json',
        'content-encoding': 'gzip',
      },
      payload: gzipSync('{}'.padEnd(byteCount)),
    });
    return status;
  };

  test.each([
    ['A request body', 'KiB', 2 ** 10, 'patch', '/me'],
    ['A practice sync', 'MiB', 2 ** 20, 'post', '/practice/sync'],
  ])('%s', async (label, unit, bytesPerUnit, method, path) => {
    const limit = readDocumentedLimit(label, unit) * bytesPerUnit;
    expect(await sendPaddedBody(method, path, limit)).toBe(200);
    expect(await sendPaddedBody(method, path, limit + 1)).toBe(413);
  });
});

test('the documented captions limit is the largest accepted size', async () => {
  const limit = readDocumentedLimit('Captions', 'MB') * 1e6;
  const storeCaptions = byteCount =>
    storeBytes(
      backend,
      'captions',
      'srt',
      '0:01 --> 0:02\n'.padEnd(byteCount, 'a'),
    );
  await expect(storeCaptions(limit)).resolves.toContain('captions/');
  await expect(storeCaptions(limit + 1)).rejects.toThrow('at most');
});

test('a provider’s display name is truncated to the documented limit', async () => {
  const limit = readDocumentedLimit('A display name', 'characters');
  const { body } = await backend.nobody.post('/auth/social', {
    ...(await createSocialRequest(backend.nobody, 'google')),
    displayName: 'a'.repeat(limit + 1),
  });
  expect(body.user.displayName).toHaveLength(limit);
});

test.each([
  ['Another sign-in code, while one is unused', LIMITS.resend],
  ['Unused codes for an address', LIMITS.unusedCodesByAddress],
  ['Unused codes from an IP address', LIMITS.unusedCodesByIp],
  ['Wrong codes', LIMITS.wrongCodesByAddress],
  ['Social sign-in nonces from an IP address', LIMITS.noncesByIp],
  ['Text messages for an account', LIMITS.textsByAccount],
])(
  'the documented rate is the configured one: %s',
  (label, { points, duration }) => {
    const periods = {
      [secondsInMinute]: 'a minute',
      [secondsInHour]: 'an hour',
      [secondsInDay]: 'a day',
    };
    expect(readDocumentedLimit(label, periods[duration])).toBe(points);
  },
);

test.each([
  ['Playlists', 'an account', MAX_PLAYLISTS],
  ['A sign-in code', 'minutes', CODE_LIFE_MIN],
  ['A signed media URL', 'minutes', urlLifeSec(0) / secondsInMinute],
])(
  'the documented value is the configured one: %s',
  (label, unit, configuredValue) => {
    expect(readDocumentedLimit(label, unit)).toBe(configuredValue);
  },
);
