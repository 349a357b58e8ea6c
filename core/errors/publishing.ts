export const PUBLISHING_ERRORS = {} as const;
