import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

const light = {
  dark: false,
  ink: '#14201a',
  muted: '#4d5a53',
  paper: '#f3f5f0',
  surface: '#ffffff',
  /** Behind badges and mini maps. */
  tint: '#e6ebe0',
  line: '#d9dfd6',
  outline: '#76827b',
  action: '#175c3c',
  onAction: '#ffffff',
  danger: '#b3261e',
  dangerGround: '#fde7e4',
  warning: '#9a6700',
  warningGround: '#fff1cc',
  toast: '#14201a',
  onToast: '#ffffff',
  toastAction: '#9fe3bd',
  scrim: 'rgba(10, 16, 13, 0.45)',
};

export type Theme = typeof light;

const dark: Theme = {
  dark: true,
  ink: '#edf2ed',
  muted: '#aab7af',
  paper: '#0e1512',
  surface: '#19231e',
  tint: '#26332c',
  line: '#2f3d35',
  outline: '#7c8a82',
  action: '#7fd6a6',
  onAction: '#08210f',
  danger: '#ffb4ab',
  dangerGround: '#4a1714',
  warning: '#e3b341',
  warningGround: '#43360d',
  toast: '#edf2ed',
  onToast: '#14201a',
  toastAction: '#175c3c',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { control: 10, card: 14, sheet: 20, round: 999 } as const;
/** Heights that a gloved thumb can hit. */
export const target = { min: 44, main: 56 } as const;
/** The widest that a column of text or a form grows. */
export const COLUMN_WIDTH = 640;

/** Given once, at the top: in a browser each use of the system's scheme is a listener of its own. */
export const ThemeContext = createContext(light);

export const useTheme = (): Theme => use(ThemeContext);

export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}

/** Whether there is room for a list and a map side by side. */
export function useWide(): boolean {
  return useWindowDimensions().width >= 900;
}

/** `const useStyles = themedStyles((theme) => ({ ... }))`: both sheets are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const [lightStyles, darkStyles] = [StyleSheet.create(build(light)), StyleSheet.create(build(dark))];
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
