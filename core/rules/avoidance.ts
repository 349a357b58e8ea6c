import type { Term } from '../model/vocabulary';

/** The poses that a list of poses and families stands for. */
export const posesAmong = (
  chosen: readonly string[],
  terms: Iterable<Term>,
): Set<string> => {
  const poses = new Set<string>();
  for (const { id, families } of terms) {
    if (chosen.includes(id) || families.some(name => chosen.includes(name))) {
      poses.add(id);
    }
  }
  return poses;
};
