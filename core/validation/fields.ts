import { array, object, string, type ISchema, type StringSchema } from 'yup';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const STORABLE = /^[^\0\ud800-\udfff]*$/u;

export const text = (maxLength: number): StringSchema =>
  string()
    .trim()
    .max(maxLength)
    .matches(STORABLE, '${path} holds a character that is not text');

export const choice = <T extends string>(
  values: readonly T[],
): StringSchema<T | undefined> => string<T>().oneOf(values);

/** An id that an editor chose, for an item, a teacher or a term. */
export const slug = (): StringSchema<string> =>
  string()
    .required()
    .max(100)
    .matches(
      /^[A-Za-z0-9][\w.-]*$/,
      '${path} may hold only letters, digits, dots, hyphens and underscores',
    );

export const uuid = (): StringSchema<string> =>
  string()
    .required()
    .lowercase()
    .matches(
      /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
      '${path} must be a UUID',
    );

/** An ISO 8601 time with its zone, read as UTC. */
export const instant = (): StringSchema =>
  string()
    .transform((value: unknown) => {
      const zoned =
        typeof value === 'string' && /^[^T]+T.+(Z|[+-]\d\d:\d\d)$/.test(value);
      return (zoned && new Date(value).toJSON()) || value;
    })
    .matches(
      /^[1-9]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/,
      '${path} must be a time such as 2027-01-07T09:30:00Z',
    )
    .test(
      'instant',
      '${path} is not a real time',
      value => value == null || !Number.isNaN(Date.parse(value)),
    );

/** A list in which repeats count once. */
export const setOf = <T>(entry: ISchema<T>, maxLength: number) =>
  array(entry)
    .transform((value: unknown) =>
      Array.isArray(value) ? [...new Set(value)] : value,
    )
    .max(maxLength);

export const slugParams = object({ id: slug() });
export const uuidParams = object({ id: uuid() });
