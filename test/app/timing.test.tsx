import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, renderScreen} from './support/renderScreen';

const typeQuery = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Szukana fraza'), text);

test.each([
  [2999, 0],
  [3000, 1],
])(
  'an article open for %i ms leaves %i history entries',
  async (duration, expectedCount) => {
    const {userStore} = await renderScreen('/article/dfs');
    await advanceTime(duration);
    fireEvent.press(screen.getByLabelText('Wstecz'));
    await advanceTime(5000);
    expect(await userStore.getHistory()).toHaveLength(expectedCount);
  },
);

test.each([
  [199, 0],
  [200, 1],
])(
  '%i ms after the last keystroke there are %i results',
  async (delay, expectedCount) => {
    await renderScreen('/search');
    typeQuery('sortowanie');
    await advanceTime(150);
    typeQuery('dfs');
    await advanceTime(delay);
    expect(screen.queryAllByTestId('search-result')).toHaveLength(
      expectedCount,
    );
  },
);

test('a slow earlier answer does not replace a later one', async () => {
  const {contentStore} = await renderScreen('/search');
  const slowResponse = await contentStore.search('sortowanie', 'all', null);
  jest
    .spyOn(contentStore, 'search')
    .mockImplementationOnce(
      () =>
        new Promise(resolve => setTimeout(() => resolve(slowResponse), 1000)),
    );
  typeQuery('sortowanie');
  await advanceTime(200);
  typeQuery('dfs');
  await advanceTime(200);
  await advanceTime(2000);
  expect(screen.getByTestId('search-result')).toHaveTextContent(/DFS/);
});
