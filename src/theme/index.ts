export * from './colors';
export * from './shapes';
export * from './typography';
export * from './useColors';
