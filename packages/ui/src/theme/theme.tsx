import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { OFFICE_WIDTH_MIN, THEMES, type Theme } from './tokens';

const ThemeContext = createContext(THEMES.light.site);

export const useTheme = (): Theme => use(ThemeContext);

/** Follows the system and the window's width. Paper stays white in the dark, so `scheme` can be fixed. */
export function ThemeProvider({ scheme, children }: { scheme?: Theme['scheme']; children: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const density = useWindowDimensions().width >= OFFICE_WIDTH_MIN ? 'office' : 'site';
  return <ThemeContext value={THEMES[scheme ?? system][density]}>{children}</ThemeContext>;
}

/** Returns a hook that gives the styles for the current theme, built once for each. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const built = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
