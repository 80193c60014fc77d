import type {ThemeSetting} from '@core/user/records';
import type {Platform} from '@platform/Platform';
import {browserStorage} from './browserStorage';
import {fetchBundledFile} from './fetchBundledFile';
import {IframeExampleFrame} from './IframeExampleFrame';

export const browserPlatform: Platform = {
  storage: browserStorage,
  readBundledText: async path => (await fetchBundledFile(path)).text(),
  copyToClipboard: text => navigator.clipboard.writeText(text),
  setSystemTheme(theme) {
    localStorage.setItem('theme', theme);
    document.documentElement.dataset.theme = theme;
  },
  getLaunchTheme: () =>
    (localStorage.getItem('theme') as ThemeSetting | null) ?? 'system',
  ExampleFrame: IframeExampleFrame,
};
