import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {LanguageId} from '@core/content/languages';

export type TabRoutes = {
  Home: undefined;
  Search: undefined;
  Bookmarks: undefined;
  History: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Category: {categoryId: string};
  ReadingPath: {pathId: string};
  Article: {articleId: string; resumesReading?: boolean; opensNote?: boolean};
  ImageViewer: {articleId: string; assetId: string};
  Example: {articleId: string};
  /** Without `language`, the preferred one opens. `lineNumber` counts from 1. */
  Code: {articleId: string; language?: LanguageId; lineNumber?: number};
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
