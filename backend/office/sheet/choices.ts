import type { CeuCategory } from '@remanso/core/model/catalog';
import { createLookup } from '../../src/publishing/lookup';
import { FILTER_VALUE_NAMES } from '../../src/search/filterNames';

/** Reads one of a fixed set of values, by itself or by any of its names. */
const choiceReader = <T extends string>(
  noun: string,
  names: Record<T, string>,
): ((cell: string) => T) => {
  const lookup = createLookup(
    noun,
    (Object.keys(names) as T[]).flatMap(value =>
      [value, ...names[value].split('|')].map(name => [name, value] as const),
    ),
  );
  return cell => {
    const value = lookup.find(cell);
    if (!value) {
      throw new Error(lookup.unknown(cell));
    }
    return value;
  };
};

export const readType = choiceReader('type', FILTER_VALUE_NAMES.type);

export const readBenefit = choiceReader('benefit', FILTER_VALUE_NAMES.benefit);

export const readLevel = choiceReader('level', {
  ...FILTER_VALUE_NAMES.level,
  all: 'all levels|any|open level|todos|todos los niveles',
});

export const readCeuCategory = choiceReader<CeuCategory>('CEU category', {
  techniques: 'techniques, training and practice|técnicas',
  anatomy: 'anatomy and physiology|anatomía',
  humanities: 'yoga humanities|philosophy|humanidades|filosofía',
  professional: 'professional essentials|profesional',
});
