import type {Clock} from '@core/user/UserStore';
import {buildLibraryBundle} from './buildLibraryBundle';
import {InMemoryContentStore} from './InMemoryContentStore';
import {InMemoryUserStore} from './InMemoryUserStore';
import {FIXTURE_LIBRARY} from './libraryRecords';
import {launchStores} from './nodeStorage';
import {createTemporaryDirectory} from './temporaryDirectory';

export function createSqliteStores(
  library = FIXTURE_LIBRARY,
  clock: Clock = () => Date.now(),
) {
  return launchStores(createTemporaryDirectory(), buildLibraryBundle(library), {
    clock,
  });
}

export async function createInMemoryStores(
  library = FIXTURE_LIBRARY,
  clock: Clock = () => Date.now(),
) {
  return {
    contentStore: new InMemoryContentStore(library),
    userStore: new InMemoryUserStore(library, clock),
  };
}

export const STORE_FACTORIES = [
  {name: 'SQLite', createStores: createSqliteStores},
  {name: 'in-memory', createStores: createInMemoryStores},
];
