import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import {
  BENEFIT_COLORS,
  BENEFIT_COLORS_ON_DARK,
  DARK,
  LIGHT,
  type Colors,
} from './colors';

/** `App` provides the system's theme. A nested provider overrides it. */
export const ColorsContext = createContext<Colors>(LIGHT);

/** Adds an Appearance listener, so only `App` calls it. */
export const useSystemColors = (): Colors =>
  useColorScheme() === 'dark' ? DARK : LIGHT;

export const useColors = (): Colors => use(ColorsContext);

export const useBenefitAccentColors = (): typeof BENEFIT_COLORS =>
  useColors() === DARK ? BENEFIT_COLORS_ON_DARK : BENEFIT_COLORS;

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
