import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import type {Preferences, Settings} from '@core/user/records';
import {ThemeProvider} from '../theme/ThemeProvider';
import {useUserMutation, useUserQuery} from './queries';
import {useServices} from './services';

interface SettingsProviderProps {
  /** Read during launch, so that the first screen already has the right theme. */
  initialSettings: Settings;
  children: ReactNode;
}

const ARTICLE_FONT_SIZES = [15, 17, 20];

const SettingsContext = createContext<Settings | null>(null);

export function SettingsProvider({
  initialSettings,
  children,
}: SettingsProviderProps): ReactElement {
  const {platform} = useServices();
  const settings =
    useUserQuery(['settings'], store => store.getSettings()) ?? initialSettings;
  useEffect(
    () => platform.setSystemTheme(settings.theme),
    [platform, settings.theme],
  );
  return (
    <SettingsContext value={settings}>
      <ThemeProvider theme={settings.theme}>{children}</ThemeProvider>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  const settings = useContext(SettingsContext);
  if (!settings) {
    throw new Error('useSettings was called outside SettingsProvider.');
  }
  return settings;
}

export function useUpdateSettings(): (changes: Partial<Preferences>) => void {
  return useUserMutation('settings', (store, changes: Partial<Preferences>) =>
    store.updateSettings(changes),
  ).mutate;
}

export function useArticleFontSize(): number {
  return ARTICLE_FONT_SIZES[useSettings().fontStep];
}
