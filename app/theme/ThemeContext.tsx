import {createContext, type ReactElement, type ReactNode, useContext} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import type {ThemeMode} from '../domain/settings';
import {type Colors, DARK_COLORS, LIGHT_COLORS} from './colors';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = {scheme: 'light', colors: LIGHT_COLORS};
const DARK_THEME: Theme = {scheme: 'dark', colors: DARK_COLORS};

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({
  mode,
  children,
}: {
  mode: ThemeMode;
  children: ReactNode;
}): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
