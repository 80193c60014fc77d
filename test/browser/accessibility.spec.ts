import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './support/appTest';
import {findClippedElements, findSmallTargets} from './support/layoutFaults';
import {visitScreenStates} from './support/screenStates';

const VIEWPORTS = {
  'a 320-point phone': {width: 320, height: 568},
  'a phone in landscape': {width: 844, height: 390},
  'a tablet': {width: 1024, height: 1366},
};

test.describe.configure({timeout: 600_000});

// The checks poll, because a dialog or toast may still be fading in.

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no serious violation on any ${colorScheme} screen`, async ({
    app,
    page,
  }, testInfo) => {
    async function findViolations() {
      const {violations} = await new AxeBuilder({page}).analyze();
      return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
    }
    await page.emulateMedia({colorScheme});
    for await (const state of visitScreenStates(app)) {
      await expect
        .configure({soft: true})
        .poll(findViolations, {message: state, timeout: 40_000})
        .toEqual([]);
      await page.screenshot({path: testInfo.outputPath(`${state}.png`)});
    }
  });
}

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test(`nothing is clipped or too small to tap on ${name}`, async ({
    app,
    page,
  }, testInfo) => {
    const findFaults = async () => [
      ...(await page.evaluate(findClippedElements)),
      ...(await page.evaluate(findSmallTargets)),
    ];
    await page.setViewportSize(viewport);
    for await (const state of visitScreenStates(app)) {
      await expect
        .configure({soft: true})
        .poll(findFaults, {message: state, timeout: 5000})
        .toEqual([]);
      await page.screenshot({path: testInfo.outputPath(`${state}.png`)});
    }
  });
}
