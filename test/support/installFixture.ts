import type {InstallOptions} from '@core/install/installGeneration';
import {buildLibraryBundle, type LibraryBundle} from './buildLibraryBundle';
import {FIXTURE_LIBRARY} from './libraryRecords';
import {launchStores} from './nodeStorage';
import {createTemporaryDirectory} from './temporaryDirectory';
import {readUserData, seedUserData} from './userData';

export const OLD_BUNDLE = buildLibraryBundle(FIXTURE_LIBRARY);
export const NEW_BUNDLE = buildLibraryBundle({
  ...FIXTURE_LIBRARY,
  version: 'v2',
});

/** Installs OLD_BUNDLE in a new directory, and fills every user table. */
export async function installWithUserData() {
  const directory = createTemporaryDirectory();
  const {database, userStore} = await launchStores(directory, OLD_BUNDLE);
  await seedUserData(userStore);
  const userData = await readUserData(userStore);
  await database.close();
  return {directory, userData};
}

/** Launches, reads everything, and exits. */
export async function readAfterLaunch(
  directory: string,
  bundle: LibraryBundle,
  overrides: Partial<InstallOptions> = {},
) {
  const {database, notice, contentStore, userStore} = await launchStores(
    directory,
    bundle,
    overrides,
  );
  const state = {
    notice,
    version: (await contentStore.getContentMeta()).version,
    userData: await readUserData(userStore),
  };
  await database.close();
  return state;
}
