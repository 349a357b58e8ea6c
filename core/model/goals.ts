/** A day of the member's own calendar, such as 2027-01-07. */
export type LocalDate = string;

export const GOAL_METRICS = ['sessions', 'minutes'] as const;
export type GoalMetric = (typeof GOAL_METRICS)[number];

export const GOAL_RANGES: Record<GoalMetric, { min: number; max: number }> = {
  sessions: { min: 1, max: 14 },
  minutes: { min: 10, max: 1200 },
};

export const WEEK_STARTS = ['mon', 'sun'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

export interface Goal {
  metric: GoalMetric;
  target: number;
  weekStartsOn: WeekStart;
}

/** One entry of the goal's history. It applies from the week that holds `setOn`. */
export interface WeeklyGoal extends Goal {
  setOn: LocalDate;
  updatedAt: string;
}

/** Pairs, because years of days travel in one reply. */
export type DayTotals = Record<LocalDate, [sessions: number, minutes: number]>;

export interface WeekSpan {
  start: LocalDate;
  /** The first day of the next week. */
  end: LocalDate;
  goal: Goal | undefined;
}

export interface Week extends WeekSpan, Record<GoalMetric, number> {
  met: boolean;
}

export interface Streaks {
  current: number;
  longest: number;
}
