import type { Fault, Section } from '@remanso/core/model/publishing';
import {
  itemChangeSchema,
  teacherChangeSchema,
  termChangeSchema,
  type Publication,
} from '@remanso/core/validation/publishing';
import type { PublicationRequest } from '@remanso/core/validation/publishingRequests';
import type { AnyObjectSchema, InferType, Schema } from 'yup';
import { parse } from '../../http/parse';
import { inTurns } from '../inTurns';

/** Most values recur down a sheet, and yup is slow, so each is checked once. */
const rememberingParser = (schema: Schema): ((value: unknown) => unknown) => {
  const parsed = new Map<string, unknown>();
  return value => {
    const key = JSON.stringify(value);
    if (!parsed.has(key)) {
      parsed.set(key, parse(schema, value));
    }
    return parsed.get(key);
  };
};

/** The valid fields of a request's entries, and a fault for each other one. */
export const readRequest = async (
  request: PublicationRequest,
): Promise<{ publication: Publication; faults: Fault[] }> => {
  const faults: Fault[] = [];
  const read = async <S extends AnyObjectSchema>(
    section: Section,
    { fields }: S,
  ): Promise<InferType<S>[]> => {
    const parsers = Object.entries(fields).map(
      ([field, schema]) =>
        [field, rememberingParser(schema as Schema)] as const,
    );
    const changes: object[] = [];
    await inTurns(request[section] ?? [], (entry, index) => {
      const change: Record<string, unknown> = { id: `#${index}` };
      for (const [field, parseValue] of parsers) {
        try {
          change[field] = parseValue(entry?.[field]);
        } catch (error) {
          faults.push({
            section,
            index,
            field,
            message: (error as Error).message,
          });
        }
      }
      changes.push(change);
    });
    return changes;
  };

  return {
    publication: {
      terms: await read('terms', termChangeSchema),
      teachers: await read('teachers', teacherChangeSchema),
      items: await read('items', itemChangeSchema),
    },
    faults,
  };
};
