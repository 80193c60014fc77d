import Clipboard from '@react-native-clipboard/clipboard';
import {Appearance} from 'react-native';
import type {Platform} from '../Platform';
import {readBundledText} from './bundledFiles';
import {nativeStorage} from './nativeStorage';
import {WebViewExampleFrame} from './WebViewExampleFrame';

export const nativePlatform: Platform = {
  storage: nativeStorage,
  readBundledText,
  copyToClipboard: async text => Clipboard.setString(text),
  setSystemTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  // The native projects restore the last theme before JavaScript starts.
  getLaunchTheme: () => 'system',
  ExampleFrame: WebViewExampleFrame,
};
