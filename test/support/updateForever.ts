// A child process that installs two bundles in turn until it is killed.
import {launchStores} from './nodeStorage';
import type {LibraryBundle} from './buildLibraryBundle';

process.once(
  'message',
  async ({
    directory,
    bundles,
  }: {
    directory: string;
    bundles: LibraryBundle[];
  }) => {
    await new Promise(resolve => process.send!('started', resolve));
    for (let count = 0; ; count++) {
      const {database} = await launchStores(
        directory,
        bundles[count % bundles.length],
      );
      await database.close();
    }
  },
);
