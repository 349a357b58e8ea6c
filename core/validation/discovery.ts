import { number, object } from 'yup';
import { BENEFITS } from '../model/catalog';
import { FIT_MINUTES, FIT_ROLES } from '../model/discovery';
import { idList } from './catalog';
import { choice } from './fields';
import { localDate } from './practice';

export const fitQuery = object({
  minutes: number()
    .integer()
    .min(FIT_MINUTES.min)
    .max(FIT_MINUTES.max)
    .required(),
  benefit: choice(BENEFITS).required(),
  swap: choice(FIT_ROLES),
  keep: idList(),
  skip: idList(),
});

export const forYouQuery = object({
  hour: number().integer().min(0).max(23).required(),
});

export const dailyMantraQuery = object({ date: localDate().required() });
