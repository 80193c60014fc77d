import type {LinkingOptions} from '@react-navigation/native';
import type {StackRoutes} from '@shared/routes';

/** Gives each screen a URL, so that a reload stays on it and the browser's Back works. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Search: 'search',
          Bookmarks: 'bookmarks',
          History: 'history',
        },
      },
      Category: 'category/:categoryId',
      ReadingPath: 'path/:pathId',
      Article: 'article/:articleId',
      ImageViewer: 'figure/:articleId/:assetId',
      Example: 'example/:articleId',
      Code: {path: 'code/:articleId/:language?', parse: {lineNumber: Number}},
      Settings: 'settings',
      About: 'about',
      Licenses: 'licenses',
    },
  },
};
