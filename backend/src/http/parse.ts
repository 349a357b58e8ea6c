import { ValidationError, type ValidateOptions } from 'yup';
import { Refusal } from './Refusal';

export interface Parser<T> {
  validateSync(input: unknown, options?: ValidateOptions): T;
}

const MAX_MESSAGE_LENGTH = 300;

export const parse = <T>(schema: Parser<T>, input: unknown): T => {
  try {
    return schema.validateSync(input, {
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    // yup's casts throw plain errors on shapes such as {"toString": 1}.
    throw error instanceof ValidationError
      ? new Refusal('invalid_input', error.message.slice(0, MAX_MESSAGE_LENGTH))
      : new Refusal('invalid_input');
  }
};
