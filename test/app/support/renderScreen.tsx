import {act, render} from '@testing-library/react-native';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {RootNavigator} from '@navigation/RootNavigator';
import type {Platform} from '@platform/Platform';
import {AppProviders} from '@shared/data/AppProviders';
import type {Services} from '@shared/data/services';
import {linking} from '../../../dev/linking';
import {InMemoryContentStore} from '../../support/InMemoryContentStore';
import {InMemoryUserStore} from '../../support/InMemoryUserStore';
import {FIXTURE_LIBRARY} from '../../support/libraryRecords';

export const INSETS = {top: 47, bottom: 34, left: 0, right: 0};
export const FRAME = {x: 0, y: 0, width: 390, height: 844};

export function createServices(): Services {
  const platform: Omit<Platform, 'storage'> = {
    readBundledText: path =>
      path.endsWith('.html')
        ? Promise.resolve('<html>')
        : Promise.reject(new Error(`No file at ${path}.`)),
    copyToClipboard: async () => {},
    setSystemTheme() {},
    getLaunchTheme: () => 'system',
    ExampleFrame: () => <View testID="example-frame" />,
  };
  return {
    platform: platform as Platform,
    contentStore: new InMemoryContentStore(FIXTURE_LIBRARY),
    userStore: new InMemoryUserStore(FIXTURE_LIBRARY, () => Date.now()),
  };
}

/** Advances the fake clock, then lets the queries and renders that follow finish. */
export async function advanceTime(milliseconds = 0) {
  for (const step of [milliseconds, 0, 0, 0]) {
    await act(() => jest.advanceTimersByTimeAsync(step));
  }
}

/** Renders the real navigator on the screen with this URL. */
export async function renderScreen(url: string, services = createServices()) {
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={{insets: INSETS, frame: FRAME}}>
        <AppProviders
          services={services}
          initialSettings={await services.userStore.getSettings()}>
          <RootNavigator
            linking={{
              ...linking,
              prefixes: ['test:'],
              getInitialURL: () => `test:${url}`,
              subscribe: () => () => {},
            }}
          />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await advanceTime();
  return services;
}
