import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  createServices,
  INSETS,
  renderScreen,
} from './support/renderScreen';

test.each([
  ['/', 'Sortowanie'],
  ['/search', 'Czego szukasz?'],
  ['/bookmarks', 'Artykuł'],
  ['/history', 'Dzisiaj'],
  ['/category/sorting', 'Metody szybkie'],
  ['/path/school', 'Dwie metody.'],
  ['/article/bubble-sort', 'Implementacje'],
  ['/article/removed', 'Ta treść jest niedostępna'],
  ['/figure/bubble-sort/bubble-sort%2Fpass', 'Pierwszy przebieg'],
  ['/example/bubble-sort', 'Bąbelki'],
  ['/code/quicksort/python', '# Podział'],
  ['/settings', 'Motyw'],
  ['/about', 'Wersja treści'],
  ['/licenses', 'Licencje'],
])('%s renders %j', async (url, expectedText) => {
  const services = createServices();
  await services.userStore.toggleBookmark({
    targetType: 'article',
    targetId: 'dfs',
  });
  await services.userStore.recordVisit('dfs');
  await renderScreen(url, services);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('safe areas', () => {
  test('a pushed screen clears the status bar and the home bar', async () => {
    await renderScreen('/settings');
    expect(screen.getByTestId('screen-header')).toHaveStyle({
      paddingTop: INSETS.top,
    });
    expect(screen.getByTestId('screen-body')).toHaveStyle({
      paddingBottom: INSETS.bottom,
    });
  });

  test('the tab bar clears the home bar', async () => {
    await renderScreen('/');
    expect(screen.getByTestId('tab-bar')).toHaveStyle({
      paddingBottom: INSETS.bottom,
    });
  });
});

describe('an error in one screen', () => {
  beforeEach(async () => {
    const consoleError = jest
      .spyOn(console, 'error')
      .mockImplementation(() => {});
    const services = createServices();
    jest
      .spyOn(services.contentStore, 'getArticle')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderScreen('/article/dfs', services);
    await screen.findByText('Nie udało się otworzyć tego ekranu');
    consoleError.mockRestore();
  });

  test('leaves a way back', async () => {
    fireEvent.press(screen.getByLabelText('Wstecz'));
    await advanceTime();
    expect(screen.getByText('Działy')).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    fireEvent.press(screen.getByText('Spróbuj ponownie'));
    await advanceTime();
    expect(screen.getByText('Treść.')).toBeOnTheScreen();
  });
});

test('a bookmark that cannot be saved shows a message', async () => {
  const {userStore} = await renderScreen('/article/dfs');
  jest
    .spyOn(userStore, 'toggleBookmark')
    .mockRejectedValue(new Error('database or disk is full'));
  fireEvent.press(screen.getByLabelText('Dodaj zakładkę'));
  expect(
    await screen.findByText(/^Nie udało się zapisać zmiany/),
  ).toBeOnTheScreen();
});
