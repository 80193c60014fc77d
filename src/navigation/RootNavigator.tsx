import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {ArticleScreen} from '@features/article/screens/ArticleScreen';
import {ImageViewerScreen} from '@features/article/screens/ImageViewerScreen';
import {CategoryScreen} from '@features/catalogue/screens/CategoryScreen';
import {ReadingPathScreen} from '@features/catalogue/screens/ReadingPathScreen';
import {CodeScreen} from '@features/code/screens/CodeScreen';
import {ExampleScreen} from '@features/example/screens/ExampleScreen';
import {AboutScreen} from '@features/settings/screens/AboutScreen';
import {LicensesScreen} from '@features/settings/screens/LicensesScreen';
import {SettingsScreen} from '@features/settings/screens/SettingsScreen';
import type {StackRoutes} from '@shared/routes';
import {useColors, useScheme} from '@shared/theme/ThemeProvider';
import {renderScreenLayout} from './ScreenErrorBoundary';
import {TabNavigator} from './TabNavigator';

interface RootNavigatorProps {
  linking?: LinkingOptions<StackRoutes>;
}

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator({linking}: RootNavigatorProps): ReactElement {
  const colors = useColors();
  const isDark = useScheme() === 'dark';
  const reducesMotion = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.page,
      card: colors.card,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          animation: reducesMotion ? 'fade' : 'slide_from_right',
        }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Category" component={CategoryScreen} />
        <Stack.Screen name="ReadingPath" component={ReadingPathScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        {/* The back swipe would compete with panning and dragging here. */}
        <Stack.Group
          screenOptions={{
            gestureEnabled: false,
            animation: reducesMotion ? 'fade' : 'slide_from_bottom',
          }}>
          <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
          <Stack.Screen name="Example" component={ExampleScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
