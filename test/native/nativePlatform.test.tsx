import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {getFreeDiskStorage} from 'react-native-device-info';
import FileSystem from 'react-native-fs';
import {open} from 'react-native-nitro-sqlite';
import {nativePlatform} from '@platform/native/nativePlatform';

// These mocks follow each library's source. They show what the app asks for,
// not that a phone does it.
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-device-info', () => ({getFreeDiskStorage: jest.fn()}));
jest.mock('react-native-nitro-sqlite', () => ({open: jest.fn()}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  MainBundlePath: '/Algownik.app',
  copyFile: jest.fn(),
  copyFileAssets: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(),
  stat: async () => ({size: 4096}),
}));

const {storage, ExampleFrame} = nativePlatform;

describe('storage', () => {
  const [copyFile, source] =
    Platform.OS === 'android'
      ? [FileSystem.copyFileAssets, 'content/library.db']
      : [FileSystem.copyFile, '/Algownik.app/content/library.db'];

  test('copies the bundled database to where nitro-sqlite opens it', async () => {
    await storage.copyBundledDatabase('copy.db', () => {});
    await storage.openDatabase('copy.db');
    const [{location, name}] = jest.mocked(open).mock.lastCall!;
    expect(copyFile).toHaveBeenCalledWith(
      source,
      `/documents/${location}/${name}`,
    );
  });

  test('reports the size of a copy in progress', async () => {
    const onProgress = jest.fn();
    jest
      .mocked(copyFile)
      .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 150)));
    storage.copyBundledDatabase('copy.db', onProgress);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onProgress.mock.calls).toEqual([[4096]]);
  });

  test('excludes its directory from iCloud backup', async () => {
    await storage.listFiles();
    expect(FileSystem.mkdir).toHaveBeenCalledWith('/documents/databases', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('does not treat unknown free space as a full disk', async () => {
    jest.mocked(getFreeDiskStorage).mockResolvedValue(-1);
    expect(await storage.getFreeBytes()).toBe(Infinity);
  });
});

describe('ExampleFrame', () => {
  function renderFrame(onError = () => {}) {
    render(
      <ExampleFrame
        html="<html>"
        title="Przykład"
        backgroundColor="black"
        onError={onError}
      />,
    );
    return screen.getByLabelText('Przykład');
  }

  test('runs the page from memory, with no base URL and no file access', () => {
    const {source, javaScriptEnabled, allowFileAccess} = renderFrame().props;
    expect({source, javaScriptEnabled, allowFileAccess}).toEqual({
      source: {html: '<html>'},
      javaScriptEnabled: true,
      allowFileAccess: false,
    });
  });

  test('never hands a URL to the system browser or a new window', () => {
    expect(renderFrame().props).toMatchObject({
      originWhitelist: ['*'],
      setSupportMultipleWindows: false,
    });
  });

  test.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['file:///documents/databases/algownik-1.db', false],
    ['data:text/html,page', false],
    ['tel:123', false],
  ])('navigation to %s is allowed: %s', (url, expected) => {
    expect(renderFrame().props.onShouldStartLoadWithRequest({url})).toBe(
      expected,
    );
  });

  test.each([
    ['error', 1],
    ['ready', 0],
  ])('the message %j reports %i errors', (data, expectedCount) => {
    const onError = jest.fn();
    fireEvent(renderFrame(onError), 'message', {nativeEvent: {data}});
    expect(onError).toHaveBeenCalledTimes(expectedCount);
  });
});
