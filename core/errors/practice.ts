export const PRACTICE_ERRORS = {} as const;
