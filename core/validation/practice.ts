import { array, boolean, number, object, string, type StringSchema } from 'yup';
import { GOAL_METRICS, GOAL_RANGES, WEEK_STARTS } from '../model/goals';
import { choice, instant, slug, text } from './fields';

const MAX_RECORDS = 1000;
const MAX_SECONDS = 24 * 60 * 60;

export const localDate = (): StringSchema =>
  string().test(
    'date',
    '${path} must be a date such as 2027-01-07',
    value =>
      value === undefined ||
      (value.startsWith('20') &&
        new Date(value).toJSON()?.slice(0, 10) === value),
  );

const seconds = number().required().min(0).max(MAX_SECONDS);
const updatedAt = instant().required();

export const progressSchema = object({
  contentId: slug(),
  positionSec: seconds,
  percent: number().required().min(0).max(100),
  completedAt: instant().nullable(),
  updatedAt,
});

export const sessionSchema = object({
  id: text(100).required(),
  contentId: slug(),
  startedAt: instant().required(),
  timeZone: text(64).required(),
  localDate: localDate(),
  secondsPlayed: seconds,
  deleted: boolean().default(false),
  updatedAt,
});

export const saveSchema = object({
  contentId: slug(),
  saved: boolean().required(),
  updatedAt,
});

export const goalSchema = object({
  metric: choice(GOAL_METRICS).required(),
  target: number()
    .required()
    .integer()
    .when('metric', ([metric], target) => {
      const { min, max } =
        metric === 'minutes' ? GOAL_RANGES.minutes : GOAL_RANGES.sessions;
      return target.min(min).max(max);
    }),
  weekStartsOn: choice(WEEK_STARTS).required(),
});

export const weeklyGoalSchema = goalSchema.shape({
  setOn: localDate().required(),
  updatedAt,
});

// Each record is checked apart from its list, so that a bad one blocks no other.
const records = array().max(MAX_RECORDS);

export const syncSchema = object({
  progress: records,
  sessions: records,
  saves: records,
  goals: records,
});

export const changesQuery = object({ cursor: number().integer().min(0) });

export const sessionsQuery = object({ before: localDate().required() });
