import { randomInt } from 'node:crypto';
import { times } from 'lodash-es';

// Sixteen of these are 78 bits, and none is easily read as another.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 16;

/** A serial as it is printed, however it was typed. */
export const printedSerial = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/.{4}(?=.)/g, '$&-');

export const newSerial = (): string =>
  printedSerial(
    times(LENGTH, () => ALPHABET[randomInt(ALPHABET.length)]).join(''),
  );
