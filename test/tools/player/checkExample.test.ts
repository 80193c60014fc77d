import {checkExample} from '@tools/player/build/checkExample';
import {VALID_FIXTURE_IDS, getFixtureArticle} from './getFixtureArticle';

test.each(VALID_FIXTURE_IDS)('the %s example has no faults', async id => {
  expect(await checkExample(getFixtureArticle(id))).toEqual([]);
});

test.each([
  ['an empty message', /message is empty/],
  ['a line out of range', /line 2 is outside/],
  ['NaN at a boundary value, with the input', /contains NaN.*value: "0"/],
  ['overlapping labels', /overlap/],
  ['a sample beyond the limits', /rejects the sample/],
  ['a wrong final state', /expected "9", actual "6"/],
])('reports %s', async (_, pattern) => {
  const diagnostics = await checkExample(getFixtureArticle('faulty'));
  expect(diagnostics.map(({message}) => message)).toContainEqual(
    expect.stringMatching(pattern),
  );
});

test('reports an exception at its source line', async () => {
  expect(await checkExample(getFixtureArticle('throwing'))).toMatchObject([
    {line: 9, message: expect.stringContaining('Deliberate failure.')},
  ]);
});
