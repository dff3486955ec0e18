import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { type Colors, THEMES, type Theme } from './tokens';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

type StyleMap = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook for styles that depend on the theme. Both variants are built once. */
export function createStylesHook<const Styles extends StyleMap>(build: (colors: Colors) => Styles) {
  const stylesByScheme = {
    light: StyleSheet.create(build(THEMES.light.colors)),
    dark: StyleSheet.create(build(THEMES.dark.colors)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
