import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {BookmarksScreen} from '@features/bookmarks/screens/BookmarksScreen';
import {HistoryScreen} from '@features/history/screens/HistoryScreen';
import {HomeScreen} from '@features/home/screens/HomeScreen';
import {SearchScreen} from '@features/search/screens/SearchScreen';
import type {TabRoutes} from '@shared/routes';
import {renderScreenLayout} from './ScreenErrorBoundary';
import {WaveTabBar} from './WaveTabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <WaveTabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Bookmarks" component={BookmarksScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
    </Tabs.Navigator>
  );
}
