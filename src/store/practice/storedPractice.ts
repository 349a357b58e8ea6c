import { storedPart, type StoredPart } from '../persistence';
import { practiceRestored, type PracticeState } from './practiceSlice';

const part = (
  field: keyof PracticeState,
  kind: StoredPart['kind'],
  version: number,
): StoredPart =>
  storedPart({
    name: `practice/${field}`,
    version,
    kind,
    select: state => state.practice[field],
    restore: value => practiceRestored({ [field]: value }),
  });

export const storedPractice: StoredPart[] = [
  part('queue', 'queue', 1),
  part('archive', 'cache', 1),
  part('recent', 'cache', 1),
  part('clockOffset', 'cache', 1),
];
