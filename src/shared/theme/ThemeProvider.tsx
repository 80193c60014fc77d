import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import type {ThemeSetting} from '@core/user/records';
import {COLORS, type Colors, type ColorScheme} from './colors';
import {FONTS} from './fonts';

interface ThemeProviderProps {
  theme: ThemeSetting;
  children: ReactNode;
}

function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({
      config: {
        fontFamily: FONTS.semibold,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
      // The snackbar stays dark in both themes.
      inverseSurface: COLORS.dark.border,
      inverseOnSurface: COLORS.dark.text,
      inversePrimary: COLORS.dark.primary,
      elevation: {
        ...base.colors.elevation,
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
      },
    },
  };
}

const PAPER_THEMES: Record<ColorScheme, MD3Theme> = {
  light: createPaperTheme(MD3LightTheme, COLORS.light),
  dark: createPaperTheme(MD3DarkTheme, COLORS.dark),
};

const SchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({
  theme,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <SchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <PaperThemeProvider theme={PAPER_THEMES[scheme]}>
        {children}
      </PaperThemeProvider>
    </SchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}
