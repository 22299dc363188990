import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return useContext(ColorSchemeContext) === 'dark' ? darkColors : lightColors;
}

/** Returns a hook for the styles of the current color scheme. Each scheme is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();
  return function useStyles(): Styles {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
