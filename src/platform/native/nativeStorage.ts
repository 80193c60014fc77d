import {getFreeDiskStorage} from 'react-native-device-info';
import FileSystem from 'react-native-fs';
import {DATABASE_FILE} from '@core/content/bundleLayout';
import type {DatabaseStorage} from '../Platform';
import {copyBundledFile} from './bundledFiles';
import {openNativeDatabase} from './openNativeDatabase';

const DATABASE_LOCATION = 'databases';
const DIRECTORY = `${FileSystem.DocumentDirectoryPath}/${DATABASE_LOCATION}`;
const PROGRESS_INTERVAL_MS = 100;

async function getFileSize(name: string): Promise<number> {
  return Number((await FileSystem.stat(`${DIRECTORY}/${name}`)).size);
}

export const nativeStorage: DatabaseStorage = {
  async listFiles() {
    await FileSystem.mkdir(DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    return FileSystem.readdir(DIRECTORY);
  },
  getFileSize,
  async getFreeBytes() {
    const freeBytes = await getFreeDiskStorage();
    // -1 means unknown, which must not block the install.
    return freeBytes < 0 ? Infinity : freeBytes;
  },
  async copyBundledDatabase(name, onProgress) {
    // The copy reports no progress, so the size of its output is polled.
    const timer = setInterval(
      () => getFileSize(name).then(onProgress, () => onProgress(0)),
      PROGRESS_INTERVAL_MS,
    );
    try {
      await copyBundledFile(DATABASE_FILE, `${DIRECTORY}/${name}`);
    } finally {
      clearInterval(timer);
    }
  },
  renameFile: (name, newName) =>
    FileSystem.moveFile(`${DIRECTORY}/${name}`, `${DIRECTORY}/${newName}`),
  deleteFile: name => FileSystem.unlink(`${DIRECTORY}/${name}`),
  openDatabase: async name => openNativeDatabase(name, DATABASE_LOCATION),
};
