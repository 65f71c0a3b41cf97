import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { darkColours, lightColours, type Colours } from './colours';

interface Theme {
  dark: boolean;
  colours: Colours;
}

export const darkTheme: Theme = { dark: true, colours: darkColours };
export const lightTheme: Theme = { dark: false, colours: lightColours };

export const ThemeContext = createContext(darkTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook for a style sheet, which is built once for each theme. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  const sheetFor = (theme: Theme): Styles => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme.colours));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
