import {useCallback, useEffect, useState} from 'react';
import {MANIFEST_FILE} from '@core/content/bundleLayout';
import {SqliteContentStore} from '@core/content/SqliteContentStore';
import {
  openLibrary,
  type LaunchNotice,
  type OpenedLibrary,
} from '@core/install/openLibrary';
import type {Settings} from '@core/user/records';
import {SqliteUserStore} from '@core/user/SqliteUserStore';
import {USER_MIGRATIONS} from '@core/user/userSchema';
import type {Platform} from '@platform/Platform';
import type {Services} from '@shared/data/services';

export type PendingLaunch =
  | {status: 'opening'}
  | {status: 'copying'; fraction: number}
  | {status: 'failed'; error: unknown};

type Launch =
  | PendingLaunch
  | {
      status: 'ready';
      services: Services;
      settings: Settings;
      notice: LaunchNotice | null;
    };

type ProgressListener = (fraction: number) => void;

// Android can mount the app again in a running process, and nitro-sqlite
// refuses a second connection to a file.
const libraries = new WeakMap<Platform, Promise<OpenedLibrary>>();

async function openBundledLibrary(
  platform: Platform,
  onProgress: ProgressListener,
): Promise<OpenedLibrary> {
  const manifest = JSON.parse(await platform.readBundledText(MANIFEST_FILE));
  return openLibrary({
    storage: platform.storage,
    manifest,
    migrations: USER_MIGRATIONS,
    onProgress,
  });
}

async function launchApp(
  platform: Platform,
  onProgress: ProgressListener,
): Promise<Launch> {
  const library =
    libraries.get(platform) ?? openBundledLibrary(platform, onProgress);
  libraries.set(platform, library);
  library.catch(() => libraries.delete(platform));
  const {database, notice} = await library;
  const userStore = new SqliteUserStore(database, () => Date.now());
  const services = {
    platform,
    contentStore: new SqliteContentStore(database),
    userStore,
  };
  return {
    status: 'ready',
    services,
    settings: await userStore.getSettings(),
    notice,
  };
}

export function useLaunch(
  platform: Platform,
): [launch: Launch, retry: () => void] {
  const [launch, setLaunch] = useState<Launch>({status: 'opening'});
  const startLaunch = useCallback(() => {
    let isSettled = false;
    setLaunch({status: 'opening'});
    // A progress poll may answer after the copy has ended.
    launchApp(
      platform,
      fraction => isSettled || setLaunch({status: 'copying', fraction}),
    )
      .catch((error: unknown): Launch => ({status: 'failed', error}))
      .then(result => {
        isSettled = true;
        setLaunch(result);
      });
  }, [platform]);
  useEffect(startLaunch, [startLaunch]);
  return [launch, startLaunch];
}
