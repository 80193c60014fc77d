import type {LinkingOptions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {LaunchNoticeDialog} from '@features/launch/components/LaunchNoticeDialog';
import {useLaunch} from '@features/launch/hooks/useLaunch';
import {LaunchScreen} from '@features/launch/screens/LaunchScreen';
import {RootNavigator} from '@navigation/RootNavigator';
import type {Platform} from '@platform/Platform';
import {AppProviders} from '@shared/data/AppProviders';
import type {StackRoutes} from '@shared/routes';
import {ThemeProvider} from '@shared/theme/ThemeProvider';

interface AppProps {
  platform: Platform;
  /** Maps screens to URLs, for an entry point that has them. */
  linking?: LinkingOptions<StackRoutes>;
}

export function App({platform, linking}: AppProps): ReactElement {
  const [launch, retryLaunch] = useLaunch(platform);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {launch.status === 'ready' ? (
          <AppProviders
            services={launch.services}
            initialSettings={launch.settings}>
            <RootNavigator linking={linking} />
            {launch.notice && <LaunchNoticeDialog notice={launch.notice} />}
          </AppProviders>
        ) : (
          <ThemeProvider theme={platform.getLaunchTheme()}>
            <LaunchScreen launch={launch} onRetry={retryLaunch} />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
