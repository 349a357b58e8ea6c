import { BENEFITS, CONTENT_TYPES, LEVELS } from '@remanso/core/model/catalog';
import { LANGUAGES } from '@remanso/core/model/language';
import {
  DURATION_BUCKETS,
  MAX_PHRASE_LENGTH,
  SORTS,
  type ContentQuery,
} from '@remanso/core/model/search';
import { ValidationError } from 'yup';
import type { Parser } from '../http/parse';

type Parameters = Record<string, string | string[] | undefined>;

const MAX_VALUES = 100;

const refuse = (message: string): never => {
  throw new ValidationError(message);
};

const among = <T extends string>(
  name: string,
  value: string,
  allowed: readonly T[],
): T =>
  allowed.find(choice => choice === value) ??
  refuse(`${name} must be one of: ${allowed.join(', ')}`);

/** A list, separated by commas or given by repeating the parameter. */
const listIn = (parameters: Parameters, name: string): string[] | undefined => {
  const values = parameters[name]
    ?.toString()
    .split(',')
    .map(value => value.trim())
    .filter(Boolean);
  return values && values.length > MAX_VALUES
    ? refuse(`${name} may hold up to ${MAX_VALUES} values`)
    : values;
};

/** Written by hand, because yup takes several times as long as the search. */
export const contentQuery: Parser<ContentQuery> = {
  validateSync(input) {
    const parameters = input as Parameters;
    const one = (name: string): string | undefined => {
      const value = parameters[name];
      return Array.isArray(value)
        ? refuse(`${name} may be given only once`)
        : value?.trim() || undefined;
    };
    const flag = (name: string): boolean =>
      ['true', '1'].includes(
        among(name, one(name) ?? '0', ['true', 'false', '1', '0']),
      );
    const choices = <T extends string>(
      name: string,
      allowed: readonly T[],
    ): T[] | undefined =>
      listIn(parameters, name)?.map(value => among(name, value, allowed));

    const q = one('q');
    const page = one('page') ?? '1';
    const asOf = one('asOf');
    if (q && q.length > MAX_PHRASE_LENGTH) {
      refuse(`q may hold up to ${MAX_PHRASE_LENGTH} characters`);
    }
    if (!/^[1-9]\d{0,8}$/.test(page)) {
      refuse('page must be a whole number from 1');
    }
    if (asOf && !/^\d+_-?\d+$/.test(asOf)) {
      refuse('asOf must come from an earlier page');
    }
    return {
      // Untrimmed, since the reply points into it.
      q: q && (parameters.q as string),
      type: choices('type', CONTENT_TYPES),
      style: listIn(parameters, 'style'),
      benefit: choices('benefit', BENEFITS),
      teacher: listIn(parameters, 'teacher'),
      duration: choices('duration', DURATION_BUCKETS),
      level: choices('level', LEVELS),
      language: choices('language', LANGUAGES),
      without: listIn(parameters, 'without'),
      fresh: flag('fresh'),
      facets: flag('facets'),
      sort: among('sort', one('sort') ?? 'relevance', SORTS),
      page: Number(page),
      asOf,
    };
  },
};
