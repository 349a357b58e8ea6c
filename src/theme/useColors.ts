import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Colors } from './colors';

/** `App` provides the system's theme. A nested provider overrides it. */
export const ColorsContext = createContext<Colors>(LIGHT);

/** Adds an Appearance listener, so only `App` calls it. */
export const useSystemColors = (): Colors =>
  useColorScheme() === 'dark' ? DARK : LIGHT;

export const useColors = (): Colors => use(ColorsContext);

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
