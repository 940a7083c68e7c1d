import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from '../styles/theme';

export const ThemeContext = createContext(THEMES.light);

export const useColors = () => useContext(ThemeContext);

/** Returns a hook that gives the style sheet of `buildStyles(colors)`, built once for each theme. */
export const createStylesHook = (buildStyles) => {
  const sheets = new Map();
  const getSheet = (colors) => {
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(buildStyles(colors)));
    return sheets.get(colors);
  };
  return function useStyles() {
    return getSheet(useColors());
  };
};
