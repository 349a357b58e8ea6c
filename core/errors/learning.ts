export const LEARNING_ERRORS = {} as const;
