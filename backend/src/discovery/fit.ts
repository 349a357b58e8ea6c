import {
  FIT_ROLES,
  type FitPart,
  type FitPlan,
  type FitQuery,
  type FitRole,
} from '@remanso/core/model/discovery';
import { sumBy } from 'lodash-es';
import type { ItemSet } from '../search/postings';
import { itemsFor, findBestOptions, partOf, type Option } from './fitOptions';
import type { Taste } from './taste';

const LEEWAY_SEC = 120;

/** The shapes of a session, best first, each from the least time that suits it. */
const SHAPES: { fromMinutes: number; roles: FitRole[] }[] = [
  { fromMinutes: 20, roles: ['breath', 'practice', 'closing'] },
  { fromMinutes: 12, roles: ['practice', 'closing'] },
  { fromMinutes: 12, roles: ['breath', 'practice'] },
  { fromMinutes: 0, roles: ['practice'] },
  { fromMinutes: 0, roles: ['practice', 'closing'] },
  { fromMinutes: 0, roles: ['breath', 'practice'] },
  { fromMinutes: 0, roles: ['closing'] },
  { fromMinutes: 0, roles: ['breath', 'closing'] },
  { fromMinutes: 0, roles: ['breath'] },
];

const IDEAL_SHARES: Record<FitRole, number> = {
  breath: 0.15,
  practice: 0.65,
  closing: 0.2,
};

/** One option for each part, so that they fill the time at the least cost. */
const cheapest = (
  [options, ...later]: Option[][],
  leftSec: number,
  totalSec: number,
): { parts: FitPart[]; cost: number } => {
  if (!options) {
    const missSec = Math.abs(leftSec);
    return {
      parts: [],
      cost: missSec > LEEWAY_SEC ? Infinity : missSec / LEEWAY_SEC,
    };
  }
  let best = { parts: [] as FitPart[], cost: Infinity };
  for (const { part, cost } of options) {
    const imbalance = Math.abs(
      part.durationSec / totalSec - IDEAL_SHARES[part.role],
    );
    const own = cost + imbalance * 5;
    if (own < best.cost && part.durationSec <= leftSec + LEEWAY_SEC) {
      const rest = cheapest(later, leftSec - part.durationSec, totalSec);
      if (own + rest.cost < best.cost) {
        best = { parts: [part, ...rest.parts], cost: own + rest.cost };
      }
    }
  }
  return best;
};

const keptParts = (taste: Taste, ids: string[]): FitPart[] => {
  const { index } = taste;
  const positions = ids.flatMap(id => index.positions.get(id) ?? []);
  return FIT_ROLES.flatMap(role => {
    const items = itemsFor(index, role);
    return positions
      .filter(position => items.has(position))
      .map(position => partOf(taste, role, index.listings[position]!.card));
  });
};

/** Breathwork, a practice and a closing that add up to the time, or as many as do. */
export const fitTime = (
  taste: Taste,
  { minutes, benefit, swap, keep = [], skip = [] }: FitQuery,
): FitPlan => {
  const { index, suitable, language } = taste;
  const kept = swap
    ? keptParts(taste, keep).filter(({ role }) => role !== swap)
    : [];
  const keptAs = (role: FitRole): FitPart | undefined =>
    kept.find(part => part.role === role);
  const shapes = swap
    ? [FIT_ROLES.filter(role => role === swap || keptAs(role))]
    : SHAPES.filter(shape => minutes >= shape.fromMinutes).map(
        ({ roles }) => roles,
      );
  const lengths = index.minutes.filter(
    length => (length - minutes) * 60 <= LEEWAY_SEC,
  );

  const optionsFor = (
    role: FitRole,
    roles: FitRole[],
    pool: ItemSet,
  ): Option[] => {
    const part = keptAs(role);
    if (part) {
      return [{ part, cost: 0 }];
    }
    const items = itemsFor(index, role).intersection(pool);
    // The main part must bring the benefit; the others only should.
    if (role === (roles.includes('practice') ? 'practice' : roles.at(-1))) {
      items.intersection(index.tagged.anyOf([`benefit:${benefit}`]));
    }
    return findBestOptions(taste, items, { role, benefit, lengths });
  };

  const offered = suitable.clone();
  skip
    .flatMap(id => index.positions.get(id) ?? [])
    .forEach(position => offered.remove(position));
  const spoken = index.tagged
    .anyOf([`language:${language}`])
    .intersection(offered);
  for (const pool of [spoken, offered]) {
    for (const roles of shapes) {
      const options = roles.map(role => optionsFor(role, roles, pool));
      const { parts } = cheapest(options, minutes * 60, minutes * 60);
      if (parts.length > 0) {
        return { parts, totalSec: sumBy(parts, 'durationSec') };
      }
    }
  }
  return { parts: [], totalSec: 0 };
};
