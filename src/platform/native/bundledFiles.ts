import {Platform} from 'react-native';
import FileSystem from 'react-native-fs';
import {CONTENT_DIRECTORY} from '@core/content/bundleLayout';

// Android keeps bundled files inside the APK, where only the asset calls reach them.

export function readBundledText(path: string): Promise<string> {
  const assetPath = `${CONTENT_DIRECTORY}/${path}`;
  return Platform.OS === 'android'
    ? FileSystem.readFileAssets(assetPath, 'utf8')
    : FileSystem.readFile(`${FileSystem.MainBundlePath}/${assetPath}`, 'utf8');
}

export function copyBundledFile(
  path: string,
  destination: string,
): Promise<void> {
  const assetPath = `${CONTENT_DIRECTORY}/${path}`;
  return Platform.OS === 'android'
    ? FileSystem.copyFileAssets(assetPath, destination)
    : FileSystem.copyFile(
        `${FileSystem.MainBundlePath}/${assetPath}`,
        destination,
      );
}
