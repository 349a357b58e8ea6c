export const LIBRARY_ERRORS = {} as const;
