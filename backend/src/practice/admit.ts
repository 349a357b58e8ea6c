import { tzOffset } from '@date-fns/tz';
import type { ContentCard } from '@remanso/core/model/catalog';
import type { LocalDate } from '@remanso/core/model/goals';
import type { PracticeRecords, RecordKind } from '@remanso/core/model/practice';
import { isComplete, minutesOf } from '@remanso/core/rules/playback';
import { continueRowOf } from '@remanso/core/rules/practice';
import {
  progressSchema,
  saveSchema,
  sessionSchema,
  weeklyGoalSchema,
} from '@remanso/core/validation/practice';
import { addMinutes } from 'date-fns/addMinutes';
import { clamp } from 'lodash-es';
import type { LiveCatalog } from '../catalog/liveCatalog';
import { parse } from '../http/parse';
import { Refusal } from '../http/Refusal';

export interface Arrival {
  catalog: LiveCatalog;
  now: string;
}

const cardOf = ({ catalog }: Arrival, contentId: string): ContentCard => {
  const card = catalog.card(contentId);
  if (!card) {
    throw new Refusal('not_found', `There is no item ${contentId}.`);
  }
  return card;
};

/** A stamp from the future would win over every honest one. */
const capped = ({ now }: Arrival, stamp: string): string =>
  stamp < now ? stamp : now;

/** An IANA name or a UTC offset, in lower case. */
const TIME_ZONE_PATTERN =
  /^((\w|\/|-[a-z])+|(etc\/)?(gmt|utc)?[+-]\d\d?(:?\d\d)?)$/;

export const dateIn = (
  timeZone: string,
  time: string,
): LocalDate | undefined => {
  // `tzOffset` permanently caches each spelling of a zone, and any string that contains an offset.
  const normalizedZone = timeZone.toLowerCase();
  if (!TIME_ZONE_PATTERN.test(normalizedZone)) {
    return undefined;
  }
  return addMinutes(time, tzOffset(normalizedZone, new Date(time)))
    .toJSON()
    ?.slice(0, 10);
};

/** Turns what a phone sent into the record to store, or refuses it. */
export const ADMIT: {
  [Kind in RecordKind]: (
    input: unknown,
    arrival: Arrival,
  ) => PracticeRecords[Kind];
} = {
  progress(input, arrival) {
    const sent = parse(progressSchema, input);
    const completedAt =
      sent.completedAt ?? (isComplete(sent.percent) ? sent.updatedAt : null);
    return {
      ...sent,
      row: continueRowOf(cardOf(arrival, sent.contentId)),
      positionSec: Math.floor(sent.positionSec),
      completedAt: completedAt && capped(arrival, completedAt),
      updatedAt: capped(arrival, sent.updatedAt),
    };
  },

  sessions(input, arrival) {
    const sent = parse(sessionSchema, input);
    const startedAt = capped(arrival, sent.startedAt);
    // A phone may know a newer zone than this server does.
    const localDate = dateIn(sent.timeZone, startedAt) ?? sent.localDate;
    if (!localDate) {
      throw new Refusal(
        'invalid_input',
        'timeZone must be a zone such as Europe/Madrid',
      );
    }
    const spanSec =
      (Date.parse(sent.updatedAt) - Date.parse(sent.startedAt)) / 1000;
    const secondsPlayed = Math.round(clamp(spanSec, 0, sent.secondsPlayed));
    return {
      ...sent,
      startedAt,
      localDate,
      secondsPlayed,
      minutes: minutesOf(secondsPlayed),
      benefits: cardOf(arrival, sent.contentId).benefits,
      updatedAt: capped(arrival, sent.updatedAt),
    };
  },

  saves(input, arrival) {
    const { contentId, saved, updatedAt } = parse(saveSchema, input);
    return {
      contentId: cardOf(arrival, contentId).id,
      saved,
      updatedAt: capped(arrival, updatedAt),
    };
  },

  goals(input, arrival) {
    const sent = parse(weeklyGoalSchema, input);
    return { ...sent, updatedAt: capped(arrival, sent.updatedAt) };
  },
};
