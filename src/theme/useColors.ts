import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Colors } from './colors';

/** Holds everything under it to one theme, whatever the system's. */
export const FixedColors = createContext<Colors | null>(null);

export const useColors = (): Colors => {
  const scheme = useColorScheme();
  return use(FixedColors) ?? (scheme === 'dark' ? DARK : LIGHT);
};

/** Makes a hook that gives a style sheet in the current theme. */
export const themedStyles = <T extends StyleSheet.NamedStyles<T>>(
  build: (
    colors: Colors,
  ) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): (() => T) => {
  const sheetFor = memoize((colors: Colors) =>
    StyleSheet.create(build(colors)),
  );
  return function useStyles() {
    return sheetFor(useColors());
  };
};
