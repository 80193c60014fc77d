import {fork} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {buildSync} from 'esbuild';
import {createRandom} from '@cases';
import {STAGING_FILE} from '@core/install/databaseFiles';
import type {DatabaseStorage} from '@platform/Platform';
import {PROJECT_ROOT} from '@tools/library/paths';
import {
  installWithUserData,
  NEW_BUNDLE,
  OLD_BUNDLE,
  readAfterLaunch,
} from '../support/installFixture';
import {createNodeStorage, launchStores} from '../support/nodeStorage';
import {
  copyToTemporaryDirectory,
  createTemporaryDirectory,
} from '../support/temporaryDirectory';

/** Calls `beforeCall` ahead of every method of `target`. */
function interceptCalls<Target extends object>(
  target: Target,
  beforeCall: () => void,
): Target {
  const methods = Object.entries(target).map(([name, method]) => [
    name,
    async (...args: unknown[]) => {
      beforeCall();
      return method(...args);
    },
  ]);
  return Object.fromEntries(methods);
}

/** Launches NEW_BUNDLE, failing the chosen file and SQL steps. Returns the step count. */
async function launchWithFailures(
  directory: string,
  shouldFail: (step: number) => boolean,
) {
  let stepCount = 0;
  function countStep() {
    if (shouldFail(stepCount++)) {
      throw new Error('disk I/O error');
    }
  }
  const files = interceptCalls(
    createNodeStorage(directory, NEW_BUNDLE),
    countStep,
  );
  const storage: DatabaseStorage = {
    ...files,
    openDatabase: async name =>
      interceptCalls(await files.openDatabase(name), countStep),
  };
  await launchStores(directory, NEW_BUNDLE, {storage})
    .then(({database}) => database.close())
    .catch(() => {});
  return stepCount;
}

describe.each([
  {
    name: 'one step fails',
    isFailing: (step: number, failedStep: number) => step === failedStep,
  },
  {
    name: 'every step from one onward fails',
    isFailing: (step: number, failedStep: number) => step >= failedStep,
  },
])('when $name', ({isFailing}) => {
  async function* failEachStep(source: string) {
    const stepCount = await launchWithFailures(
      copyToTemporaryDirectory(source),
      () => false,
    );
    expect(stepCount).toBeGreaterThan(15);
    for (let failedStep = 0; failedStep < stepCount; failedStep++) {
      const directory = copyToTemporaryDirectory(source);
      await launchWithFailures(directory, step => isFailing(step, failedStep));
      yield directory;
    }
  }

  test('the next launch completes a first install', async () => {
    for await (const directory of failEachStep(createTemporaryDirectory())) {
      expect(await readAfterLaunch(directory, NEW_BUNDLE)).toMatchObject({
        notice: null,
        version: 'v2',
      });
    }
  });

  test('the next launch completes an update with all user data', async () => {
    const {directory: source, userData} = await installWithUserData();
    for await (const directory of failEachStep(source)) {
      expect(await readAfterLaunch(directory, NEW_BUNDLE)).toEqual({
        notice: null,
        version: 'v2',
        userData,
      });
    }
  });
});

describe('when the process is killed at a random moment', () => {
  const random = createRandom(200);
  const script = path.join(createTemporaryDirectory(), 'updateForever.js');
  beforeAll(() => {
    buildSync({
      entryPoints: [require.resolve('../support/updateForever')],
      outfile: script,
      bundle: true,
      platform: 'node',
      external: ['better-sqlite3'],
    });
  });

  async function killDuringInstall(directory: string) {
    const child = fork(script, {
      serialization: 'advanced',
      execArgv: [],
      env: {NODE_PATH: path.join(PROJECT_ROOT, 'node_modules')},
    });
    const exit = once(child, 'exit');
    child.send({directory, bundles: [NEW_BUNDLE, OLD_BUNDLE]});
    await once(child, 'message');
    await sleep(random.integer(0, 80));
    child.kill('SIGKILL');
    expect(await exit).toEqual([null, 'SIGKILL']);
  }

  test('200 updates each leave the old or the new content, and all user data', async () => {
    const {directory, userData} = await installWithUserData();
    // Without free space a launch cannot reinstall, so it shows what the kill left.
    const storage = {
      ...createNodeStorage(directory, NEW_BUNDLE),
      getFreeBytes: async () => 0,
    };
    let interruptedCount = 0;
    for (let count = 0; count < 200; count++) {
      await killDuringInstall(directory);
      interruptedCount += Number(
        fs.existsSync(path.join(directory, STAGING_FILE)),
      );
      expect(
        await readAfterLaunch(directory, NEW_BUNDLE, {storage}),
      ).toMatchObject({version: expect.stringMatching(/^v[12]$/), userData});
    }
    expect(interruptedCount).toBeGreaterThan(0);
  }, 600_000);

  test('20 first installs are each completed by the next launch', async () => {
    for (let count = 0; count < 20; count++) {
      const directory = createTemporaryDirectory();
      await killDuringInstall(directory);
      expect(await readAfterLaunch(directory, NEW_BUNDLE)).toMatchObject({
        notice: null,
        version: 'v2',
      });
    }
  });
});
